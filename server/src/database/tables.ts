import type {CatalogueTables} from '../catalogue/tables';

export type Tables = CatalogueTables;
