const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const DEFAULT_BODY_LIMIT_BYTES = BYTES_PER_MEBIBYTE;
/** For the connector's routes that take a file's rows. */
export const PUBLISH_BODY_LIMIT_BYTES = 32 * BYTES_PER_MEBIBYTE;

export const MAX_BODY_DEPTH = 10;
/** Lists and objects. A pay run that fills its body limit with the shortest valid lines has fewer. */
export const MAX_BODY_CONTAINER_COUNT = 1_250_000;
/** The validation of a publish stops once it has found this many invalid values. */
export const MAX_INVALID_VALUE_COUNT = 20_000;
/** Above the longest percent-encoded `externalId`, so that its schema reports the error. */
export const MAX_PATH_PARAMETER_LENGTH = 2000;

export const MAX_REQUESTS_PER_MINUTE = {
  session: 3000,
  // Inviting staff takes one request per employee.
  connector: 30_000,
  calendar: 1200,
};
/** Wrong passwords and activation codes from one address. Above this, each account allows it fewer tries. */
export const MAX_ADDRESS_FAILURES_PER_MINUTE = 600;
