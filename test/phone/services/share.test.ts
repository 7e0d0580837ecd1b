import {NativeModules} from 'react-native';

import {kakaoTalkTarget} from '@/services/share/kakaoTalkTarget';
import {systemSheetTarget} from '@/services/share/systemSheetTarget';

import {describePlatform} from '../platform';

const {RNShare} = NativeModules;
const TEXT = '1. 하늘빛유치원\nCCTV: 8 ★';

describe('kakaoTalkTarget', () => {
  describePlatform('android', () => {
    test('sends the text to the patched target', async () => {
      RNShare.shareSingle.mockResolvedValue({success: true, message: 'com.kakao.talk'});

      await kakaoTalkTarget.send(TEXT);

      expect(RNShare.shareSingle).toHaveBeenCalledWith({social: 'kakaotalk', message: TEXT});
    });

    test('rejects when KakaoTalk is not installed', async () => {
      RNShare.shareSingle.mockRejectedValue(new Error('com.kakao.talk is not installed'));

      await expect(kakaoTalkTarget.send(TEXT)).rejects.toThrow('not installed');
    });
  });

  describePlatform('ios', () => {
    test('rejects without calling shareSingle, which would never settle', async () => {
      await expect(kakaoTalkTarget.send(TEXT)).rejects.toThrow('No KakaoTalk share target');
      expect(RNShare.shareSingle).not.toHaveBeenCalled();
    });
  });
});

describe('systemSheetTarget', () => {
  test('opens the sheet with the text', async () => {
    RNShare.open.mockResolvedValue({success: true, message: 'OK'});

    await systemSheetTarget.send(TEXT);

    expect(RNShare.open).toHaveBeenCalledWith(expect.objectContaining({message: TEXT}));
  });

  test('resolves when the user cancels', async () => {
    RNShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(systemSheetTarget.send(TEXT)).resolves.toBeUndefined();
  });

  test('rejects when the sheet fails', async () => {
    RNShare.open.mockRejectedValue(new Error('not_available'));

    await expect(systemSheetTarget.send(TEXT)).rejects.toThrow('not_available');
  });
});
