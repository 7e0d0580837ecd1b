/** Socket errors, SQLSTATE classes 08 and 57P (connection, shutdown) and too_many_connections. */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P..|53300)$/;

/** pg reports these failures without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Returns true if a query failed because PostgreSQL is unreachable, so that a retry may succeed. */
export function isConnectionError({code = '', message}: Error & {code?: string}): boolean {
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
