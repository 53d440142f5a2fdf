import { TEST_JWT_SECRET } from '../../../dev/harness/testApi';
import { buildApp } from '../../src/app';

/** Builds another app on the database and clock of `api`, for a test that needs its own options. */
export function buildTestApp({ database, getCurrentTime }, options = {}) {
  return buildApp({
    database,
    getCurrentTime,
    jwtSecret: TEST_JWT_SECRET,
    logger: false,
    ...options,
  });
}
