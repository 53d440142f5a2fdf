import { buildApp } from '@shiftlark/backend/app';
import {
  createDatabasePool,
  DATABASE_TIMEOUTS,
  type DatabasePool,
} from '@shiftlark/backend/data/database';

import { type ApiClient, createApiClient } from './apiClient';

export const TEST_JWT_SECRET = 'development-only-secret-0123456789abcdef';

export interface RunningApi {
  url: string;
  database: DatabasePool;
  stop: () => Promise<void>;
}

export interface TestApi extends RunningApi {
  anonymous: ApiClient;
  getCurrentTime: () => Date;
  /** Fixes the API's clock at `instant`. The default is the system clock. */
  setCurrentTime: (instant: string | Date) => void;
}

/** Starts the real API in this process, on a free loopback port. */
export async function startTestApi(
  databaseUrl: string,
  timeouts = DATABASE_TIMEOUTS,
): Promise<TestApi> {
  let fixedTime: Date | undefined;
  const getCurrentTime = (): Date => fixedTime ?? new Date();
  const database = createDatabasePool(databaseUrl, timeouts);
  const app = await buildApp({
    database,
    jwtSecret: TEST_JWT_SECRET,
    getCurrentTime,
    logger: { level: 'error' },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    database,
    anonymous: createApiClient(url),
    getCurrentTime,
    setCurrentTime: (instant) => {
      fixedTime = new Date(instant);
    },
    stop: async () => {
      await app.close();
      await database.$client.end();
    },
  };
}
