import type {CatalogueTables} from '../catalogue/tables';
import type {FeedbackTables} from '../feedback/tables';

export type Tables = CatalogueTables & FeedbackTables;
