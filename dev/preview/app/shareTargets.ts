import type {ShareTarget} from '@/services/share/ShareTarget';

import {getDeviceState} from '../deviceStore';
import {showSystemDialog} from './SystemDialog';

export const messenger: ShareTarget = {
  async send(text) {
    const messengerState = getDeviceState().messenger;
    if (messengerState !== 'installed') throw new Error(`The messenger is ${messengerState}`);
    await showSystemDialog({title: 'KakaoTalk', text, buttonLabels: ['Done']});
  },
};

export const shareSheet: ShareTarget = {
  async send(text) {
    await showSystemDialog({title: 'System share sheet', text, buttonLabels: ['Done']});
  },
};
