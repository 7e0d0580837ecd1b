// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createPhoneServices} from './src/services/phoneServices';

const services = createPhoneServices(Config);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
