import type {PostText} from '../providers/ReviewProvider';
import type {ProfileIndex, Profile} from './profileIndex';
import {isSubject} from './subject';
import {combinePatterns, hasBusinessLabel, isKindergartenPost, isBusinessPost} from './wording';

/** A title about choosing or attending a kindergarten. A bare 후기 is not enough: vendors use it. */
const EXPERIENCE_TITLE = combinePatterns(
  /설명회|(?<!심리)상담(?!센터|사)|투어|탐방|오리엔테이션|(?<![a-z])OT(?![a-z])|예비 소집|추첨/,
  /보내(?! 드)|보낸|다니는|다닌|다녀 [보본]|재원|졸업생|적응|첫 등원|장단점|(선택|결정)(?!한(?! 이유)|하신)/,
  /(유치원|어린이집|병설)([^가-힣]|솔직|찐|리얼|내돈내산|학부모|입학|합격|졸업|방문|생활|[년세]|개월|한 (달|학기))*(후기|리뷰|추천(합니|해요|하는))/,
);
const DIRECTORY_TITLE =
  /^(?!.*(후기|리뷰|다녀)).*(정보|일정|방법|현황|목록|리스트|순위|총정리|가이드)/;

/** Parents, vendors and teachers all report on these events. */
const EVENT_TITLE = combinePatterns(
  /((참여|참관|공개) (수업|교육)|입학식|졸업식|발표회|재롱 잔치)[^가-힣]*(참[석여관] )?(후기|다녀)/,
);
const ORGANIZER_AUTHOR_PATTERN = /진행[했하한해]|친구들|원아들|유아들|학부모님|어머님들|부모님들/;

/** The author speaks of their own child or their own visit. */
const PARENT_AUTHOR_PATTERN = combinePatterns(
  /(?<![가-힣])(우리|저희|울|제) (집|아이(?!들)|애|딸|아들|공주|왕자|둥이)|딸아이|딸내미|아들내미/,
  /(첫째|둘째|셋째|막내|큰 아이|작은 아이)(?![,.]| (날|주))/,
  /(유치원|어린이집)[에을]? (보내고 있|보내 보니|보내게 되|보냈|다니고 있)|아이가 다니|재원 중/,
  /(설명회|상담)[를을에]? (다녀[왔온]|갔|참석[했한])/,
);

const VERDICT_TITLE = /후기 ?[-–:] ?[^?]+$/;
const REPORT_TITLE = /후기|리뷰|추천|다녀[왔온]|만족|좋[아았네]/;
const QUESTION_TITLE = combinePatterns(
  /\?|궁금|어떤|어때|어떠|어떨|어디|질문|문의|부탁|조언|주세요|구해요|찾아요|고민|좀(?![가-힣])/,
  /[나까]요|[는은신한인]가요|[시신온]는? 분|계[신실세]|없[네어]/,
);
const REQUEST = combinePatterns(
  /궁금(해|합니|하네)|계[신실](가|까)요|계시나요|어떤가요|어떤지|[나까]요[^가-힣]{0,3}\?|알려 주세요|여[쭤쭙]/,
  /(후기|정보|조언|답변|추천|쪽지|의견|공유).{0,8}부탁/,
);

/** Posts for staff, second-hand buyers and dog owners, and press releases. */
const OTHER_AUDIENCE = combinePatterns(
  /채용 공고|구인|구직|근무 조건|교생|실습 (후기|일지|생)|호봉/,
  /팝니다|팔아요|삽니다|구합니다|판매합니다|드림(합니다|해요)/,
  /애견|반려견|강아지 유치원|견주/,
  /성황리|고 밝혔다|기자 =|\(원장 /,
);
const OTHER_TOPIC_TITLE = combinePatterns(
  /맛집|식당|(?<!맘)카페|여행|실거주|임장|강아지|채용|임용|근무|실습|교사 (면접|연수)|봉사/,
  /(유치원|어린이집) (근처|옆|앞|맞은편)/,
);

/** Returns whether the post is a parent's experience of, or visit to, this kindergarten. */
export function isRelevant(post: PostText, profile: Profile, profileIndex: ProfileIndex): boolean {
  return !isExcluded(post) && isParentExperience(post) && isSubject(post, profile, profileIndex);
}

function isExcluded(post: PostText): boolean {
  return (
    isBusinessPost(post) ||
    isKindergartenPost(post) ||
    isQuestion(post) ||
    OTHER_AUDIENCE.test(`${post.title} ${post.snippet}`) ||
    OTHER_TOPIC_TITLE.test(post.title)
  );
}

function isParentExperience(post: PostText): boolean {
  if (EXPERIENCE_TITLE.test(post.title) && !DIRECTORY_TITLE.test(post.title)) return true;
  if (hasBusinessLabel(post)) return false;
  const text = `${post.title} ${post.snippet}`;
  return (
    PARENT_AUTHOR_PATTERN.test(text) ||
    (EVENT_TITLE.test(post.title) && !ORGANIZER_AUTHOR_PATTERN.test(text))
  );
}

/** A question on a blog is rhetorical. A café post is a question unless its title says otherwise. */
function isQuestion({sourceType, title, snippet}: PostText): boolean {
  if (sourceType === 'blog' || VERDICT_TITLE.test(title)) return false;
  return !REPORT_TITLE.test(title) || QUESTION_TITLE.test(title) || REQUEST.test(snippet);
}
