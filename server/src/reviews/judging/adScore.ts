import {round} from 'es-toolkit';

import {PHONE_MASK} from '../cleaning';
import type {PostText} from '../providers/ReviewProvider';
import {
  combinePatterns,
  HASHTAG,
  hasBusinessLabel,
  isKindergartenPost,
  isBusinessPost,
} from './wording';

const MIN_AD_HASHTAG_COUNT = 6;

const SPONSORSHIP_NOTICE = combinePatterns(
  /협찬|원고료|체험단|서포터즈|기자단|파트너스|커미션|sponsored|업체로부터|대가(로|를|성)/,
  /[[(#](광고|AD)(?![가-힣a-z])|유료 광고|광고[를가]? 포함|광고(입니다|예요|비를?)/,
  /소정의 (?!원고료)[가-힣]+|이벤트 참여|수익이 발생/,
  // 간식을 제공받아요 and 학비를 지원받아요 are ordinary, so a benefit counts only as a reason to write.
  /(제공|지원|지급) 받(아|고|았)(?=.{0,20}(작성|포스팅|후기|리뷰))/,
  /(제품|상품권?|서비스|수수료|포인트|무상으로|무료로)[을를은는만]? (제공|지급) 받/,
);

/** Matches at the end of a sponsorship notice: 협찬 아님, 협찬X, 원고료 없이, 협찬이나 광고 아니에요. */
const NEGATION =
  /^((이나|[·/,]| 및)? ?(광고|협찬|홍보|원고료|대가))*( ?(글|후기|포스팅))?[이가은는을를도]?[\s\])]*(절대|전혀|일절)? ?(아[니닌님닙녜]|없|노노|(no|x)(?![a-z])|[❌✖×]|((제공 ?)?받)?지 ?않|안 ?받|받은 ?[^ ]{1,2} ?(아[니닌님닙]|없))/i;

const SOLICITATION = combinePatterns(
  /(문의|연락|전화|신청|예약|방문) (주세요|주시|해 주세요|해 주시|바랍니다|환영|하세요)/,
  /(상담|예약|입학|수업|행사) 문의|문의 :|오시는 길|(카톡|카카오톡) (문의|상담|채널|ID)|할인 (쿠폰|코드|행사)|무료 (체험|상담)/,
);

interface Signal {
  /** The score of a post that shows only this signal. */
  weight: number;
  isPresent: (post: PostText, text: string) => boolean;
}

const SIGNALS: Signal[] = [
  {weight: 0.9, isPresent: (_, text) => hasSponsorshipNotice(text)},
  {weight: 0.7, isPresent: isBusinessPost},
  {weight: 0.7, isPresent: isKindergartenPost},
  {weight: 0.45, isPresent: (_, text) => SOLICITATION.test(text)},
  {weight: 0.3, isPresent: hasBusinessLabel},
  // Parents also quote a kindergarten's phone number and use many hashtags.
  {weight: 0.2, isPresent: (_, text) => text.includes(PHONE_MASK)},
  {weight: 0.15, isPresent: (_, text) => countHashtags(text) >= MIN_AD_HASHTAG_COUNT},
];

/**
 * Combines the signals in a cleaned post as independent probabilities. 0 means that the title and
 * snippet show no sign of advertising. Claims such as 내돈내산 do not lower the score.
 */
export function computeAdScore(post: PostText): number {
  const text = `${post.title} ${post.snippet}`;
  const presentSignals = SIGNALS.filter(signal => signal.isPresent(post, text));
  return round(1 - presentSignals.reduce((product, {weight}) => product * (1 - weight), 1), 2);
}

/** A negation cancels only the sponsorship notice that it follows. */
function hasSponsorshipNotice(text: string): boolean {
  return [...text.matchAll(new RegExp(SPONSORSHIP_NOTICE, 'gi'))].some(
    match => !NEGATION.test(text.slice(match.index + match[0].length)),
  );
}

function countHashtags(text: string): number {
  return text.match(HASHTAG)?.length ?? 0;
}
