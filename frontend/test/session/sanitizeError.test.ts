import { ApiResponseError } from '../../src/services/api/apiErrors';
import { sanitizeError } from '../../src/services/crashReports';

describe('sanitizeError', () => {
  it('replaces a message with the type of the error, and keeps the stack frames', () => {
    const error = new TypeError('Unexpected text "See you\n at 5"');
    error.stack = `TypeError: ${error.message}\n    at parse (address at index.bundle:1:200)`;

    expect(sanitizeError(error).stack).toBe(
      'Error: TypeError\n    at parse (address at index.bundle:1:200)',
    );
  });

  it('removes record ids from a route', () => {
    const route = 'GET /payslips/0b9f1c52-7a5e-4c0e-9d53-2f1f6f0f8a11';
    const error = new ApiResponseError(route, 500, { code: 'internal_error', message: '' });

    expect(sanitizeError(error).message).toBe('GET /payslips/{id} returned 500 internal_error');
  });

  it('drops a thrown value that is not an error', () => {
    expect(sanitizeError('1696.00').message).toBe('A value of type string was thrown');
  });
});
