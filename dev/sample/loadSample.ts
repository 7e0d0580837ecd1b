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

const HOME_CENTRE_COUNT = 900;

/**
 * Loads the sample into an empty database, finishes an interrupted load and renews the sample's
 * reviews. Returns false, and changes nothing, if the database holds real data.
 */
export async function loadSample({queries, pool}: Database, clock: Clock): Promise<boolean> {
  if (!(await reserveForSample(queries))) return false;

  const database = connectDatabase(buildSampleWriterUrl(String(pool.options.connectionString)));
  try {
    if (!(await isSampleComplete(queries))) {
      await importSample(database, clock);
      await markSampleComplete(queries);
    }
    await collectSampleReviews(database, clock);
    return true;
  } finally {
    await database.close();
  }
}

/** Every step is idempotent. */
async function importSample(database: Database, clock: Clock): Promise<void> {
  const today = getKoreanDate(clock());
  const term = getTermOfDate(today);
  const kindergartens = generateKindergartens(SAMPLE_KINDERGARTEN_COUNT);
  const childcare = buildTableFromRecords(
    'childcare',
    generateChildcareRows(HOME_CENTRE_COUNT, today),
  );
  const vacancies = buildTableFromRecords('vacancies', generateVacancyRows(kindergartens, today));

  await loadSamplePlaces(database);
  await importChildcare(database, {tables: [childcare], clock});
  await importTerm(database, {term, tables: generateTermTables(kindergartens, term), clock});
  await importVacancies(database, {tables: [vacancies], clock});
}
