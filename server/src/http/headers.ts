import type {FastifyReply} from 'fastify';

/** Phones cache responses on disk under their URL, which can hold coordinates or typed text. */
export function setDefaultHeaders(reply: FastifyReply): void {
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
}
