import {z} from 'zod';

import {kindergartenSchema} from './kindergarten';

export const MAX_QUERY_LENGTH = 100;

/** The parameters of `GET /geocode` and `GET /kindergartens/by-name`. */
export const textQueryParametersSchema = z.object({
  q: z.string().normalize('NFC').trim().min(1).max(MAX_QUERY_LENGTH),
});

const addressSuggestionSchema = z.object({label: z.string(), lat: z.number(), lng: z.number()});

export const geocodeResponseSchema = z.object({suggestions: z.array(addressSuggestionSchema)});

const nameMatchSchema = kindergartenSchema.pick({id: true, name: true, type: true, district: true});

export const nameSearchResponseSchema = z.object({kindergartens: z.array(nameMatchSchema)});

export type AddressSuggestion = z.infer<typeof addressSuggestionSchema>;
export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
export type NameMatch = z.infer<typeof nameMatchSchema>;
export type NameSearchResponse = z.infer<typeof nameSearchResponseSchema>;
