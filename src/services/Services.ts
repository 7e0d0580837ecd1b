import {type ComponentType, createContext, useContext} from 'react';

import type {Api} from './api/Api';
import type {BrowserViewProps} from './browser/BrowserView';
import type {Connectivity} from './connectivity/Connectivity';
import type {LocationProvider} from './location/LocationProvider';
import type {MapViewProps} from './map/MapView';
import type {ShareTarget} from './share/ShareTarget';
import type {KeyValueStorage} from './storage/KeyValueStorage';

/** Everything outside the app. The entry point chooses the implementations. */
export interface Services {
  api: Api;
  location: LocationProvider;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  messenger: ShareTarget;
  shareSheet: ShareTarget;
  /** null when no Maps key is configured. */
  MapView: ComponentType<MapViewProps> | null;
  BrowserView: ComponentType<BrowserViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
