import type {Connectivity} from '@/services/connectivity/Connectivity';

import {getDeviceState, subscribeToDeviceState} from '../deviceStore';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(getDeviceState().connectivity === 'online');
    reportState();
    return subscribeToDeviceState(reportState);
  },
};
