import {z} from 'zod';

export const MAX_FEEDBACK_LENGTH = 1000;

/** The body of `POST /feedback`. */
export const feedbackRequestSchema = z.object({
  text: z.string().trim().min(1).max(MAX_FEEDBACK_LENGTH),
});
