import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {RootSiblingParent} from 'react-native-root-siblings';

import {AppProviders} from './AppProviders';
import {SheetProvider} from './components/SheetProvider';
import {TraySynchronizer} from './components/TraySynchronizer';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/CrashScreen';
import type {Services} from './services/Services';

export function App({services}: {services: Services}): ReactElement {
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {/* Toasts render above sheets because their parent is outside the sheets' provider. */}
        <RootSiblingParent>
          <SheetProvider>
            <TraySynchronizer />
            <RootNavigator />
          </SheetProvider>
        </RootSiblingParent>
      </ErrorBoundary>
    </AppProviders>
  );
}
