import type {en} from '../en';

export const filters: typeof en.filters = {};
