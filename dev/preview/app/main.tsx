import {AppRegistry} from 'react-native';

import {App} from '@/App';
import type {Services} from '@/services/Services';

import {api} from './api';
import {BrowserStandIn} from './BrowserStandIn';
import {connectivity} from './connectivity';
import {followDeviceFontScale} from './fontScale';
import {location} from './location';
import {MapStandIn} from './map/MapStandIn';
import {messenger, shareSheet} from './shareTargets';
import {storage} from './storage';
import {SystemBars} from './SystemBars';
import {SystemDialog} from './SystemDialog';

const services: Services = {
  api,
  location,
  connectivity,
  storage,
  messenger,
  shareSheet,
  MapView: MapStandIn,
  BrowserView: BrowserStandIn,
};

followDeviceFontScale();
AppRegistry.registerComponent('Preview', () => () => (
  <>
    <App services={services} />
    <SystemBars />
    <SystemDialog />
  </>
));
AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root')});
