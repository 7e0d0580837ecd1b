import {getTermOfDate} from '@naranhi/core/rules/term';

import {importChildcare} from '../../server/src/childcare/importChildcare';
import {type Clock, getKoreanDate} from '../../server/src/clock';
import {connectDatabase, type Database} from '../../server/src/database/connection';
import {importTerm} from '../../server/src/disclosure/importTerm';
import {buildTableFromRecords} from '../../server/src/tabular/table';
import {importVacancies} from '../../server/src/vacancies/importVacancies';
import {collectSampleReviews} from '../reviews/collectSampleReviews';
import {generateChildcareRows} from './childcare';
import {generateTermTables} from './disclosure';
import {generateKindergartens, SAMPLE_KINDERGARTEN_COUNT} from './kindergartens';
import {loadSamplePlaces} from './places';
import {
  buildSampleWriterUrl,
  isSampleComplete,
  markSampleComplete,
  reserveForSample,
} from './sampleDatabase';
import {generateVacancyRows} from './vacancies';

const KINDERGARTENS_PER_HOME_CENTRE = 8;

/**
 * Loads the sample into an empty database, finishes an interrupted load and renews the sample's
 * reviews. Returns false, and changes nothing, if the database holds real data.
 */
export async function loadSample(
  {queries, pool}: Database,
  clock: Clock,
  kindergartenCount = SAMPLE_KINDERGARTEN_COUNT,
): Promise<boolean> {
  if (!(await reserveForSample(queries))) return false;

  const database = connectDatabase(buildSampleWriterUrl(String(pool.options.connectionString)));
  try {
    if (!(await isSampleComplete(queries))) {
      await importSample(database, clock, kindergartenCount);
      await markSampleComplete(queries);
    }
    await collectSampleReviews(database, clock);
    return true;
  } finally {
    await database.close();
  }
}

/** Every step is idempotent. */
async function importSample(database: Database, clock: Clock, count: number): Promise<void> {
  const today = getKoreanDate(clock());
  const term = getTermOfDate(today);
  const kindergartens = generateKindergartens(count);
  const centreCount = Math.ceil(count / KINDERGARTENS_PER_HOME_CENTRE);
  const childcare = buildTableFromRecords('childcare', generateChildcareRows(centreCount, today));
  const vacancies = buildTableFromRecords('vacancies', generateVacancyRows(kindergartens, today));

  await loadSamplePlaces(database);
  await importChildcare(database, {tables: [childcare], clock});
  await importTerm(database, {term, tables: generateTermTables(kindergartens, term), clock});
  await importVacancies(database, {tables: [vacancies], clock});
}
