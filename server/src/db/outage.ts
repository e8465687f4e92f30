/** PostgreSQL's classes for lost connections, exhausted resources and shutdown, and its code for a standby. */
const SQL_STATES = /^(08|53|57P|25006)/;
const NETWORK_CODES = /^(ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
/** pg gives its own errors no code. */
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

/** Whether a query failed because the database is away, so that the same one may succeed later. */
export function isOutage(error: Error): boolean {
  const { code = '', message } = (error.cause ?? error) as NodeJS.ErrnoException;
  return SQL_STATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}
