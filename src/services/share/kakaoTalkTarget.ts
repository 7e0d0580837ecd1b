import {Platform} from 'react-native';
import Share, {Social} from 'react-native-share';

import type {ShareTarget} from './ShareTarget';

/** `Social.KakaoTalk` comes from our patch of react-native-share. */
export const kakaoTalkTarget: ShareTarget = {
  async send(text) {
    // iOS has no direct route without Kakao's SDK, and `shareSingle` would never settle there.
    if (Platform.OS !== 'android') throw new Error(`No KakaoTalk share target on ${Platform.OS}`);
    await Share.shareSingle({social: Social.KakaoTalk, message: text});
  },
};
