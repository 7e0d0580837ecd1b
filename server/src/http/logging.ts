import {
  type FastifyError,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type {Logger} from '../logger';

/** Overrides the log lines whose default message quotes the URL. */
class RedactingLogController extends LogController {
  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({err: error, req: request}, 'Reply was already sent');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({err: error, req: request}, 'Headers were already sent');
  }
}

/** Returns Fastify options under which no URL, body or client address is logged. */
export function getLoggingOptions(
  logger: Logger,
): Pick<FastifyServerOptions, 'loggerInstance' | 'logController'> {
  return {
    loggerInstance: logger.child(
      {},
      {serializers: {req: serializeRequest, err: serializeErrorWithoutMessage}},
    ),
    logController: new RedactingLogController({disableRequestLogging: true}),
  };
}

function serializeRequest({method, routeOptions}: FastifyRequest): object {
  return {method, route: routeOptions.url};
}

/** Omits the message, because PostgreSQL and other libraries quote their input in it. */
function serializeErrorWithoutMessage(error: FastifyError): object {
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: error.code,
    stack: stackLines.filter(line => line.startsWith('    at ')).join('\n'),
  };
}
