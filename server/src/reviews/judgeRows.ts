import {z} from 'zod';

import {OperatorError} from '../operatorError';
import {cleanText} from './cleaning';
import {computeAdScore} from './judging/adScore';
import {type ProfileIndex, getProfile} from './judging/profileIndex';
import {isRelevant} from './judging/relevance';

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]),
  kindergartenName: z.string().trim().min(1),
  kindergartenAddress: z.string().normalize(),
  title: z.string().transform(cleanText),
  snippet: z.string().transform(cleanText),
  sourceType: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['blog', 'cafe'])),
  sourceName: z
    .string()
    .nullish()
    .transform(name => cleanText(name ?? '')),
});

type Row = z.infer<typeof rowSchema>;

interface Verdict {
  id: Row['id'];
  relevant: boolean;
  adScore: number;
}

/** Parses JSON Lines. Throws an `OperatorError` that names the first invalid line. */
export function parseRows(text: string): Row[] {
  return text
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() ? [parseRow(line, index + 1)] : []));
}

export function judgeRow(row: Row, profileIndex: ProfileIndex): Verdict {
  const profile = getProfile(profileIndex, {
    name: row.kindergartenName,
    address: row.kindergartenAddress,
  });
  return {
    id: row.id,
    relevant: isRelevant(row, profile, profileIndex),
    adScore: computeAdScore(row),
  };
}

function parseRow(line: string, lineNumber: number): Row {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch {
    throw new OperatorError(`Line ${lineNumber} is not JSON. Expected one object on each line.`);
  }
  const {data, error} = rowSchema.safeParse(value);
  if (!error) return data;
  const problems = error.issues.map(({path, message}) => [...path, message].join(': '));
  throw new OperatorError(`Line ${lineNumber} is invalid. ${problems.join('; ')}.`);
}
