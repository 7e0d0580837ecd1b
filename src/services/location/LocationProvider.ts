import type {Coordinates} from '@naranhi/core/rules/distance';

/** `denied` can be asked again; `blocked` needs the app's settings; `disabled` the system's. */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'disabled';

export type PositionResult =
  | {status: 'located'; coordinates: Coordinates; accuracyM: number}
  | {status: 'denied' | 'disabled' | 'timeout' | 'unavailable'};

export interface LocationProvider {
  /** Shows the system prompt if it is needed. Approximate location counts as granted. */
  requestPermission(): Promise<LocationPermission>;
  /** Takes a single fix. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}
