import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {isConnectionError} from '../database/errors';
import {ApiError} from './apiError';
import {setDefaultHeaders} from './headers';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message} = convertToApiError(error, request);
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error({err: error, req: request, statusCode}, 'Request failed');
  }
  // Routing errors arrive here without having passed through any hook.
  setDefaultHeaders(reply);
  reply.status(statusCode).send({code, message});
}

export function handleUnknownRoute(): never {
  throw new ApiError('route_not_found', 'No such route. GET /openapi.json lists the routes.');
}

/** Replaces Fastify's messages, some of which quote the URL or the body. */
function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeValidationError(error));
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database is unreachable. Retry later.');
  }

  switch (error.statusCode) {
    case 400:
    case 414:
      return new ApiError('invalid_request', 'The URL or the JSON body is malformed.');
    case 413:
      return new ApiError(
        'request_too_large',
        `The body exceeds ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 415:
      return new ApiError('invalid_request', 'Content-Type: Expected application/json');
    case 429:
      return new ApiError('rate_limited', error.message);
    default:
      return new ApiError('internal_error', 'Internal server error.');
  }
}

/** Reports one issue for each invalid parameter, such as `lat: Expected a decimal number`. */
function describeValidationError({validation = [], validationContext}: FastifyError): string {
  const messages = validation.map(({instancePath, message}) => {
    const parameterName = instancePath.split('/')[1] || validationContext;
    return `${parameterName}: ${message}`;
  });
  return [...new Set(messages)].join('; ');
}
