import type {en} from '../en';

export const reviews: typeof en.reviews = {};
