import type {FastifyReply} from 'fastify';

/** Each one answers a request in place of its route. */
export const FAULTS = {
  /** A maintenance page with HTTP 200 that echoes the query string. */
  html: reply => reply.type('text/html').send(`<html>시스템 점검 중 ${reply.request.url}</html>`),
  error_status: reply => reply.send({status: 'ERROR', message: '처리 중 오류'}),
  http_500: reply => reply.code(500).send(),
  http_429: reply => reply.code(429).send(),
  truncated_body: reply => reply.type('application/json').send('{"header":["교육청명"],"body":[['),
  stalled_body: reply => reply.hijack().raw.write('{'),
  connection_reset: reply => reply.hijack().raw.destroy(),
} satisfies Record<string, (reply: FastifyReply) => unknown>;

export type Fault = keyof typeof FAULTS;
