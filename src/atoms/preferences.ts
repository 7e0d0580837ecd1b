import {z} from 'zod';

import type {ChildProfile} from '@naranhi/core/rules/childClass';

import {createStoredAtom} from './storedAtom';

const languageSettingSchema = z.enum(['device', 'ko', 'en']);
export const LANGUAGE_SETTINGS = languageSettingSchema.options;

export const languageSettingAtom = createStoredAtom('language', languageSettingSchema, 'device');

export const isOnboardedAtom = createStoredAtom('isOnboarded', z.boolean(), false);

export const childProfileAtom = createStoredAtom<ChildProfile | null>(
  'childProfile',
  z.object({birthYear: z.int(), startSchoolYear: z.int()}).nullable(),
  null,
);
