import type {en} from '../en';

export const address: typeof en.address = {};
