import type {Kindergarten, TermRange} from '../api/kindergarten';

/** Returns the ISO date that a term's figures describe: 1 April or 1 October. */
export function getTermStartDate(term: string): string {
  return `${term.slice(0, 4)}-${term.endsWith('1') ? '04' : '10'}-01`;
}

/** Returns the newest term that starts on or before `isoDate`. */
export function getTermOfDate(isoDate: string): string {
  const year = Number(isoDate.slice(0, 4));
  const termsOfYear = [`${year}-2`, `${year}-1`];
  return termsOfYear.find(term => getTermStartDate(term) <= isoDate) ?? `${year - 1}-2`;
}

/** Returns the term of the record followed by the term of each of its sections. */
export function listTerms(kindergarten: Pick<Kindergarten, 'dataTerm' | 'sectionTerms'>): string[] {
  return [kindergarten.dataTerm, ...Object.values(kindergarten.sectionTerms)];
}

export function getTermRange(terms: Iterable<string>): TermRange | null {
  const sortedTerms = [...new Set(terms)].sort();
  const oldest = sortedTerms[0];
  const newest = sortedTerms.at(-1);
  return oldest && newest ? {oldest, newest} : null;
}
