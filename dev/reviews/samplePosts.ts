import dayjs from 'dayjs';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import type {Post} from '../../server/src/reviews/providers/ReviewProvider';
import type {Random} from '../sample/random';

const BLOG_NAMES = ['하루 한 뼘 육아일기', '두 아이와 걷는 길', '워킹맘의 기록장'];
const CAFE_NAMES = ['도란도란 육아 모임', '우리 동네 엄마들', '아이랑 한 걸음'];

interface Template extends Pick<Post, 'sourceType' | 'title' | 'snippet'> {
  maxAgeDays: number;
}

/** Fictional posts. The collector must reject the last three. */
const TEMPLATES: Template[] = [
  {
    sourceType: 'blog',
    maxAgeDays: 60,
    title: '{place} {name} 입학설명회 다녀온 후기',
    snippet:
      '토요일 오전에 {name} 설명회에 다녀왔어요. 교실마다 볕이 잘 들고 하루 한 번은 꼭 바깥 놀이를 한다고 해요. 방과후 과정은 맞벌이 가정을 먼저...',
  },
  {
    sourceType: 'blog',
    maxAgeDays: 170,
    title: '{place} {name} 1년 보내 본 장단점',
    snippet:
      '낯가림이 심한 첫째가 두 달 만에 주말에도 가고 싶다고 하더라고요. 알림장이 꼼꼼한 점은 좋았고, 하원 시간에 주차가 어려운 건 아쉬웠어요...',
  },
  {
    sourceType: 'blog',
    maxAgeDays: 420,
    title: '[협찬] {place} {name} 상담 후기',
    snippet:
      '소정의 원고료를 받아 작성한 글입니다. {name}에서 상담을 받고 새로 꾸민 도서실과 옥상 텃밭을 둘러봤어요. 특별활동은 체육 & 음악...',
  },
  {
    sourceType: 'blog',
    maxAgeDays: 900,
    title: '{place} {name} 졸업생 엄마의 3년 기록',
    snippet:
      '{name}에서 보낸 3년을 정리해 봅니다. 한글을 따로 가르치지 않아 걱정했는데 그림책을 많이 읽어 주셔서 자연스럽게 뗐어요. 둘째도...',
  },
  {
    sourceType: 'cafe',
    maxAgeDays: 150,
    title: '{place} {name} 후기 - 급식이 맛있대요',
    snippet:
      '{name} 보낸 지 한 학기 됐어요. 편식하던 아이가 나물을 먹기 시작했고, 식단 사진을 매일 올려 주셔서 안심돼요. 행사는 많지 않은 편...',
  },
  {
    sourceType: 'cafe',
    maxAgeDays: 500,
    title: '{place} {name} 참여수업 다녀왔어요',
    snippet:
      '선생님이 아이들 말을 끝까지 기다려 주시는 게 인상적이었어요. {name} 건물은 오래됐지만 구석구석 깨끗하게 관리하고...',
  },
  {
    sourceType: 'cafe',
    maxAgeDays: 30,
    title: '{place} {name} 어떤가요?',
    snippet: '다음 달에 이사 가는데 {name} 보내시는 분들 후기 부탁드려요.',
  },
  {
    sourceType: 'blog',
    maxAgeDays: 30,
    title: '{place} {name} 비눗방울 공연 후기',
    snippet: '{name} 친구들을 만나고 왔습니다. 출장 공연 문의 010-0000-0000',
  },
  {
    sourceType: 'blog',
    maxAgeDays: 30,
    title: '{place} 칼국수 맛집 내돈내산 후기',
    snippet: '{name} 맞은편 골목에 있어요. 우리 아이도 한 그릇을 다 비웠답니다.',
  },
];

/** Returns search results for `kindergarten`, using each template with the given probability. */
export function generateSamplePosts(
  {id, name, district}: Kindergarten,
  {random, probability, now}: {random: Random; probability: number; now: Date},
): Post[] {
  const fillTemplate = (text: string): string =>
    text.replace('{place}', district.split(' ').at(-1) ?? '').replace('{name}', name);

  return TEMPLATES.map(({sourceType, maxAgeDays, title, snippet}, index) => ({
    sourceType,
    sourceName: random.drawItem(sourceType === 'blog' ? BLOG_NAMES : CAFE_NAMES),
    url: `http://${sourceType}.example.com/${id}/${index + 1}`,
    title: fillTemplate(title),
    snippet: fillTemplate(snippet),
    postedAt: dayjs(now)
      .subtract(random.drawInteger(maxAgeDays / 2, maxAgeDays), 'day')
      .format('YYYY-MM-DD'),
  })).filter(() => random.drawBoolean(probability));
}
