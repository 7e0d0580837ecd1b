import {z} from 'zod';

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalid_request',
    'kindergarten_not_found',
    'route_not_found',
    'request_too_large',
    'rate_limited',
    'service_unavailable',
    'internal_error',
  ]),
  message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
