import type { ErrorDetail, ErrorResponse } from '@shiftlark/domain/schemas/error';

// These errors replace axios's, which hold the bearer token and the request body. Their messages
// hold no values from the request or the response, so they are safe in a crash report.

/** The API did not answer, or something else did. The request may still have taken effect. */
export class ConnectionError extends Error {}

/** The API answered with one of its own errors. */
export class ApiResponseError extends Error {
  readonly code: string;
  readonly details: ErrorDetail[];

  constructor(
    route: string,
    readonly status: number,
    response: ErrorResponse,
  ) {
    super(`${route} was refused with ${status} ${response.code}`);
    this.code = response.code;
    this.details = response.details ?? [];
  }
}
