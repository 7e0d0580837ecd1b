import {useMemo, useSyncExternalStore} from 'react';

import {DEVICE_STATE_KEY, type DeviceState, deviceStateSchema} from './deviceState';

export function getDeviceState(): DeviceState {
  return parseDeviceState(getStoredJson());
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({...getDeviceState(), ...changes}));
  // The browser sends this event only to the other documents of the origin.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToDeviceState(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function useDeviceState(): DeviceState {
  const json = useSyncExternalStore(subscribeToDeviceState, getStoredJson);
  return useMemo(() => parseDeviceState(json), [json]);
}

function getStoredJson(): string {
  return localStorage.getItem(DEVICE_STATE_KEY) ?? '{}';
}

function parseDeviceState(json: string): DeviceState {
  return deviceStateSchema.parse(JSON.parse(json));
}
