import {describe, expect, test} from 'vitest';

import type {PostText} from '../providers/ReviewProvider';
import {buildProfileIndex, getProfile} from './profileIndex';
import {isRelevant} from './relevance';

const DODAM = {name: '도담뜰유치원', address: '경기도 수원시 영통구 매탄로 10'};
const profileIndex = buildProfileIndex([DODAM]);

function judgePost(post: Partial<PostText>): boolean {
  const defaults: PostText = {sourceType: 'blog', sourceName: '', title: '', snippet: ''};
  return isRelevant({...defaults, ...post}, getProfile(profileIndex, DODAM), profileIndex);
}

describe('a blog post', () => {
  test.each([
    ['도담뜰유치원 입학설명회 다녀왔어요', '교실이 넓고 환했어요.'],
    ['도담뜰유치원 1년 솔직 후기', '선생님들이 오래 근무하신다고 해요.'],
    ['5세 도담뜰 유치원 적응 기록', '첫 주에는 많이 울었어요.'],
    ['도담뜰유치원을 선택한 이유', '예비 학부모님들께 도움이 되길 바라요.'],
    ['도담뜰유치원 OT 준비물', '가방과 원복을 받아 왔다.'],
    ['도담뜰유치원 어떨까? 상담 후기', '영어유치원과 끝까지 고민했어요.'],
    ['도담뜰유치원 설명회 후기와 모집 안내', '텃밭을 가족마다 분양해 준대요.'],
    ['도담뜰유치원 가을 운동회', '둘째가 달리기에서 넘어졌지만 끝까지 뛰었어요.'],
    ['도담뜰유치원 졸업식 후기', '3년이 이렇게 지나가다니 눈물이 났다.'],
    ['도담뜰유치원 설명회', '안녕하세요 오늘 소개할 곳은 집 가까운 도담뜰유치원입니다.'],
    ['[협찬] 도담뜰유치원 상담 후기', '원고료를 받아 작성했습니다.'],
  ])('is kept: %s', (title, snippet) => {
    expect(judgePost({title, snippet})).toBe(true);
  });

  test.each([
    ['a builder', '도담뜰유치원 블라인드 후기', '교실이 한결 아늑해졌네요.'],
    ['a performer', '도담뜰유치원 마술 공연 후기', '우리 아이 생일에도 불러 주세요.'],
    ['a caterer', '도담뜰유치원 설명회 간식', '샌드위치 80개를 납품했습니다.'],
    ['a supplier', '도담뜰유치원이 선택한 놀이 매트', '층간 소음 걱정이 없습니다.'],
    ['an instructor', '도담뜰유치원 참여수업 후기', '학부모님들과 화분 만들기를 진행했어요.'],
    ['an academy', '도담뜰유치원 하원 픽업 가능', '우리 아이 첫 운동 #매탄동태권도'],
    ['a restaurant', '도담뜰유치원 앞 김밥집', '우리 딸이 제일 좋아하는 곳이에요.'],
    ['an estate agent', '도담뜰유치원 보내기 좋은 단지', '급매물이 나왔습니다.'],
    ['an announcement', '도담뜰유치원 입학설명회 안내', '11월 1일 오전 10시 강당'],
    ['a teacher', '도담뜰유치원 설명회 후기', '참석해 주신 모든 학부모님 감사합니다.'],
    ['the kindergarten', '도담뜰유치원 오리엔테이션', '안녕하세요, 수원 도담뜰유치원입니다.'],
    ['a profileIndex', '도담뜰유치원 설명회 일정 총정리', '주소와 전화번호를 알아봅니다.'],
    ['a trainee', '도담뜰유치원 실습 적응기', '4주가 금방 지나갔다.'],
    ['a reporter', '도담뜰유치원, 학부모 설명회 열어', '교육과정을 소개했다고 밝혔다.'],
    ['a dog owner', '도담뜰유치원 첫 등원', '우리 아이가 다른 반려견과 잘 놀았어요.'],
  ])('by %s is rejected', (_author, title, snippet) => {
    expect(judgePost({title, snippet})).toBe(false);
  });

  test("on the kindergarten's own blog is rejected", () => {
    const post = {title: '도담뜰유치원 졸업생 후기', sourceName: '도담뜰유치원님의 블로그'};
    expect(judgePost(post)).toBe(false);
  });
});

describe('a café post', () => {
  test.each([
    ['도담뜰유치원 후기 - 매일 신나요', '등업을 원하시면 후기 작성 부탁드립니다.'],
    ['도담뜰유치원 설명회 다녀왔어요', '급식실이 깨끗하더라고요.'],
    ['도담뜰유치원 추천해요', '2년째 만족하고 있어요.'],
  ])('is kept: %s', (title, snippet) => {
    expect(judgePost({sourceType: 'cafe', title, snippet})).toBe(true);
  });

  test.each([
    ['도담뜰유치원 후기 있을까요', '내년에 5세예요.'],
    ['도담뜰유치원 설명회 다녀오신 분', '저는 못 갔어요.'],
    ['도담뜰유치원 후기', '첫째를 보내려는데 분위기가 어떤지 궁금해서요.'],
    ['도담뜰유치원 후기가 없네요', '이사 예정이에요.'],
    ['도담뜰유치원 재원생 원복', '깨끗하게 입었어요.'],
  ])('is rejected: %s', (title, snippet) => {
    expect(judgePost({sourceType: 'cafe', title, snippet})).toBe(false);
  });
});
