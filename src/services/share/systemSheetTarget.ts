import Share from 'react-native-share';

import type {ShareTarget} from './ShareTarget';

export const systemSheetTarget: ShareTarget = {
  async send(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
