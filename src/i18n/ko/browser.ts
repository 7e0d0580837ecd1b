import type {en} from '../en';

export const browser: typeof en.browser = {};
