import {type ReactElement, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {RootSiblingParent} from 'react-native-root-siblings';

import {AppProviders} from './AppProviders';
import {SheetProvider} from './components/SheetProvider';
import {TraySynchronizer} from './components/TraySynchronizer';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/CrashScreen';
import type {Services} from './services/Services';

export function App({services}: {services: Services}): ReactElement {
  // A restart discards all state in memory, which may have caused the crash, and reloads storage.
  const [restartCount, setRestartCount] = useState(0);

  return (
    <AppProviders key={restartCount} services={services}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onReset={() => setRestartCount(restartCount + 1)}>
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
