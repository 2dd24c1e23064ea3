// SQLSTATEs for connection exceptions, a server that is stopping or starting, no free slot, and a
// session that was ended for idling in a transaction.
const SQLSTATE_PATTERN = /^(08...|57P0.|53300|25P03)$/;
const PRISMA_ADAPTER_KINDS = ['ConnectionClosed', 'DatabaseNotReachable', 'SocketTimeout'];
const PRISMA_TRANSACTION_TIMEOUT_CODE = 'P2028';
// Mail, SMS and gateway failures arrive wrapped, so a bare socket error comes from pg.
const SOCKET_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg raises these without a code.
const PG_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether `error`, from pg or Prisma, means that the connection failed rather than the query. */
export function isDatabaseUnavailable(error) {
  const { cause } = error.meta?.driverAdapterError ?? error;
  return (
    SQLSTATE_PATTERN.test(cause?.originalCode ?? error.code) ||
    PRISMA_ADAPTER_KINDS.includes(cause?.kind) ||
    error.code === PRISMA_TRANSACTION_TIMEOUT_CODE ||
    SOCKET_CODES.includes(error.code) ||
    PG_MESSAGE_PATTERN.test(error.message)
  );
}
