import type {LocationProvider} from '@/services/location/LocationProvider';

import {getDeviceState, updateDeviceState} from '../deviceStore';
import {showSystemDialog} from './SystemDialog';

const ACCURACY_M = {precise: 15, approximate: 2000};

export const location: LocationProvider = {
  async requestPermission() {
    const {permission} = getDeviceState();
    if (permission !== 'prompt') return permission;

    const pressedLabel = await showSystemDialog({
      title: 'Location permission',
      text: 'Allow Naranhi to use your location?',
      buttonLabels: ['Allow', 'Deny'],
    });
    const decision = pressedLabel === 'Allow' ? 'granted' : 'blocked';
    updateDeviceState({permission: decision});
    return decision;
  },

  async getPosition(timeoutMs) {
    const {permission, gpsFix, gpsDelayMs, position} = getDeviceState();
    if (permission === 'disabled') return {status: 'disabled'};
    if (permission !== 'granted') return {status: 'denied'};
    if (gpsFix === 'unavailable') return {status: 'unavailable'};

    const delayMs = gpsFix === 'timeout' ? timeoutMs : gpsDelayMs;
    if (delayMs > 0) await new Promise(resolve => window.setTimeout(resolve, delayMs));
    if (gpsFix === 'timeout') return {status: 'timeout'};
    return {status: 'located', coordinates: position, accuracyM: ACCURACY_M[gpsFix]};
  },

  openAppSettings: () => showSettings('System app settings'),
  openLocationSettings: () => showSettings('System location settings'),
};

async function showSettings(title: string): Promise<void> {
  const pressedLabel = await showSystemDialog({
    title,
    text: 'Naranhi cannot use your location.',
    buttonLabels: ['Allow', 'Back'],
  });
  if (pressedLabel === 'Allow') updateDeviceState({permission: 'granted'});
}
