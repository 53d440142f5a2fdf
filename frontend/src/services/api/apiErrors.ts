import type { ErrorDetail, ErrorResponse } from '@shiftlark/domain/schemas/error';

// These errors replace axios's, which hold the bearer token and the request body. Their messages
// hold no values from the request or the response, so they are safe in a crash report.

/** No response arrived, or it was not the API's. The request may still have taken effect. */
export class ConnectionError extends Error {}

/** The request succeeded, but its response depends on an enum value from a newer API. */
export class UnsupportedResponseError extends Error {}

/** The API returned an error response. */
export class ApiResponseError extends Error {
  readonly code: string;
  readonly details: ErrorDetail[];

  constructor(
    route: string,
    readonly status: number,
    response: ErrorResponse,
  ) {
    super(`${route} returned ${status} ${response.code}`);
    this.code = response.code;
    this.details = response.details ?? [];
  }
}
