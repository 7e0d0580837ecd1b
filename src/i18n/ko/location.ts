import type {en} from '../en';

export const location: typeof en.location = {};
