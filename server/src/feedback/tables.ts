import type {Generated} from 'kysely';

export interface FeedbackTables {
  feedback: {id: Generated<number>; text: string; createdAt: Date};
}
