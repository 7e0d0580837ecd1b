import type {en} from '../en';

export const onboarding: typeof en.onboarding = {
  title: '우리 동네 유치원,\n나란히 놓고 골라요',
  description: '교육부 공시 자료 그대로,\n가입도 광고도 없이 비교해 보세요.',
  locationTitle: '위치는 검색에만 써요',
  locationDescription: '주변 유치원을 찾을 때만 쓰고 저장하지 않아요.',
};
