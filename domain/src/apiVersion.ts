/** A request without this header is from a version 1 client. */
export const API_VERSION_HEADER = 'api-version';
export const API_VERSION = '2';
