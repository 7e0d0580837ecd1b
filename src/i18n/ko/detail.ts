import type {en} from '../en';

export const detail: typeof en.detail = {};
