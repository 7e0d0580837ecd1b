import type {en} from '../en';

export const saved: typeof en.saved = {};
