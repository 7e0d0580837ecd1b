import type {ErrorResponse} from '@naranhi/core/api/error';

const STATUS_CODES: Record<ErrorResponse['code'], number> = {
  invalid_request: 400,
  kindergarten_not_found: 404,
  route_not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** An error that is sent to the client. `message` must not repeat any part of the request. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorResponse['code'];
  readonly statusCode: number;

  constructor(code: ErrorResponse['code'], message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }
}
