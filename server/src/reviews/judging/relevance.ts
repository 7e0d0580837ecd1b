import type {PostText} from '../providers/ReviewProvider';
import type {Directory, Profile} from './directory';
import {isSubject} from './subject';
import {combinePatterns, isKindergartenPost, isTradePost} from './wording';

/** A title about choosing or attending a kindergarten. A bare 후기 is not enough: vendors use it. */
const EXPERIENCE_TITLE = combinePatterns(
  /설명회|상담|투어|탐방|오리엔테이션|(?<![a-z])OT(?![a-z])|예비 소집|추첨|합격|당첨/,
  /보내|보낸|다니는|다닌|다녀 보|다녀 본|재원|졸업생|적응|첫 등원|선택|결정|장단점|원비/,
  /(참여|참관|공개) (수업|교육)/,
  /(유치원|어린이집|병설)[^가-힣]*((솔직|찐|리얼|실제|학부모|엄마|입학|졸업|방문|생활|[년세]|개월|학기|한 달)[^가-힣]*)*(후기|리뷰|추천(?!.*(유치원|어린이집)))/,
);

/** The author speaks of their own child or their own visit. */
const PARENT_VOICE = combinePatterns(
  /(우리|저희|울|제|내) (집|아이(?!들)|애|딸|아들|공주|왕자|둥이)|딸아이|딸내미|아들내미/,
  /(첫째|둘째|셋째|막내|큰 아이|작은 아이)(?![,.]| (날|주))/,
  /보내고 있|보내 보니|보내게 되|보냈는데|다니고 있|아이가 다니|재원 중/,
  /(설명회|상담)[를을에]? (다녀|갔|가 보|참석|후기)/,
);

const QUESTION_TITLE = combinePatterns(
  /궁금|어떤가|어때|어떠|어떨|어디|질문|문의|부탁|조언|주세요|구해요|찾아요|고민(이|입|중|돼|되|\W*$)/,
  /[나까]요|[는은신한인]가요|[시신]는? 분|계[신실세]/,
);
const REQUEST = combinePatterns(
  /궁금(해요|합니다|하네요)|계[신실](가|까)요|계시나요|계세요\?|어떤가요|알려 주세요|여쭤 봅니다/,
  /(후기|정보|조언|댓글|답변|추천|쪽지|의견|공유).{0,8}부탁/,
);

/** Posts for staff, buyers and dog owners, and the news. */
const OTHER_AUDIENCE = combinePatterns(
  /채용|구인|구직|임용 (합격|후기|준비)|교생|실습 (후기|일지|생)|근무(하|했|중|조건|환경|기간)|급여|호봉/,
  /팝니다|팔아요|삽니다|구합니다|판매합니다|드림(합니다|해요)/,
  /애견|반려견|강아지 유치원|견주/,
  /성황리|[고라] 밝혔다|기자 =|\(원장 /,
);
const OTHER_TOPIC_TITLE =
  /맛집|식당|카페|여행|아파트|실거주|강아지|면접|실습|(유치원|어린이집) ?(근처|옆|앞|맞은편)/;

/** Returns whether the post is a parent's experience of, or visit to, this kindergarten. */
export function isRelevant(post: PostText, profile: Profile, directory: Directory): boolean {
  return isParentExperience(post) && isSubject(post, profile, directory);
}

function isParentExperience(post: PostText): boolean {
  const text = `${post.title} ${post.snippet}`;
  if (isTradePost(post) || isKindergartenPost(post) || isQuestion(post)) return false;
  if (OTHER_AUDIENCE.test(text) || OTHER_TOPIC_TITLE.test(post.title)) return false;
  return EXPERIENCE_TITLE.test(post.title) || PARENT_VOICE.test(text);
}

/** A question on a blog is rhetorical. In a café, most posts are questions. */
function isQuestion({sourceType, title, snippet}: PostText): boolean {
  if (sourceType === 'blog') return false;
  if (QUESTION_TITLE.test(title) || title.includes('?') || REQUEST.test(snippet)) return true;
  return !/후기|리뷰|추천|다녀|만족|좋[아았네]/.test(title);
}
