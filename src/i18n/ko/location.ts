import type {en} from '../en';

export const location: typeof en.location = {
  useMyLocation: '내 위치로 찾기',
  enterAddress: '주소로 찾기',
  currentLocation: '현재 위치',
  locating: '현재 위치를 찾고 있어요',
  approximate: '대략적인 위치예요. 주소를 입력하면 거리가 정확해져요.',
  failed: '현재 위치를 찾지 못했어요. 다시 시도하거나 주소를 입력해 주세요.',
  openSettings: '설정 열기',
  settingsError: '설정을 열지 못했어요. 설정 앱을 직접 열어 주세요.',
  prompt: {
    denied: {
      title: '위치 권한이 필요해요',
      description:
        '내 주변에서 찾으려면 위치 권한을 허용해 주세요. 권한 없이 주소로도 찾을 수 있어요.',
    },
    blocked: {
      title: '위치 권한이 꺼져 있어요',
      description:
        '휴대폰 설정에서 나란히의 위치 권한을 허용해 주세요. 권한 없이 주소로도 찾을 수 있어요.',
    },
    disabled: {
      title: '위치 서비스가 꺼져 있어요',
      description: '휴대폰 설정에서 위치 서비스를 켜 주세요. 켜지 않고 주소로도 찾을 수 있어요.',
    },
  },
};
