import type {PostText} from '../providers/ReviewProvider';

// Wording that both the relevance rules and the advertising score read.

export const HASHTAG = /#\s?[^\s#]+/g;

/** Joins `patterns` into one alternation. A space in a pattern is optional, as it is in posts. */
export function combinePatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({source}) => source.replaceAll(' ', ' ?')).join('|'), 'i');
}

/** What a business calls its work for a kindergarten or its stock. Parents do not use these. */
const BUSINESS_WORDS = combinePatterns(
  /출강|출장 (공연|수업|강의|행사|체험|촬영|뷔페)|납품|시공|견적|렌탈|섭외|의뢰|고객님|\(주\)/,
  /(공연|강의|강연|특강|연수|작업|설치|제작)[을를]? (진행했|진행하|다녀|마쳤|해 드|하고 왔)/,
  /경매|낙찰|매물|매매|분양[가권]|공인중개/,
);

/** Other businesses. Parents mention them too, so they count only as a post's topic or source. */
const BUSINESS_TOPICS = combinePatterns(
  /공연|마술|인형극|버블쇼|바운스|강사|강의|특강|공방|원데이|업체|대여|제작|설치|소독|청소/,
  /답례품|케이터링|현수막|포토존|스튜디오|인테리어|부동산/,
  /(?<!입)학원|교습소|공부방|레슨|태권도|합기도|체육관/,
);

const INSTITUTION_SOURCE = /(유치원|어린이집)(?!생| ?(맘|엄마|학부모|정보))/;
const INSTITUTION_AUTHOR_PATTERN = combinePatterns(
  /안녕하세요([^가-힣]+[가-힣]+){0,2}[^가-힣]+[가-힣]*(유치원|어린이집)[^가-힣]{0,2}입니다/,
  /(저희|우리) (원에서|원은|원아)|본원|(유치원|어린이집)이 되겠습니다|보답하겠/,
  /(학?부모님|가족)들?을 (모시고|초대하여)|(참석|참여|방문|함께)해 주신 .{0,8}부모님/,
);
const ANNOUNCEMENT_TITLE = /^(?!.*(후기|리뷰|다녀)).*(안내|공고|공지|개최|실시|초대|모집)|이벤트/;

/** Returns whether a business wrote the post about its own goods or work. */
export function isBusinessPost({title, snippet, sourceName}: PostText): boolean {
  return BUSINESS_WORDS.test(`${title} ${snippet} ${sourceName}`) || BUSINESS_TOPICS.test(title);
}

/** Returns whether a business is named in the post's hashtags or as its source. */
export function hasBusinessLabel({snippet, sourceType, sourceName}: PostText): boolean {
  const labels = [...(snippet.match(HASHTAG) ?? []), sourceType === 'blog' ? sourceName : ''];
  return labels.some(label => BUSINESS_TOPICS.test(label));
}

/** Returns whether a kindergarten wrote the post, or the post repeats its announcement. */
export function isKindergartenPost({title, snippet, sourceName}: PostText): boolean {
  return (
    INSTITUTION_SOURCE.test(sourceName) ||
    INSTITUTION_AUTHOR_PATTERN.test(snippet) ||
    ANNOUNCEMENT_TITLE.test(title)
  );
}
