import type {CatalogueTables} from '../catalogue/tables';
import type {FeedbackTables} from '../feedback/tables';
import type {GeocodingTables} from '../geocoding/tables';
import type {JobTables} from '../jobs/tables';
import type {ReviewTables} from '../reviews/tables';

export type Tables = CatalogueTables & FeedbackTables & GeocodingTables & JobTables & ReviewTables;
