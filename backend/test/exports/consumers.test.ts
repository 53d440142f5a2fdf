import { expect } from 'vitest';

import { syncWorkPeriod } from '../support/clockRequests';
import { pullBatch } from '../support/exportRequests';
import { it } from '../support/fixtures';

const FIRST_CONSUMER = { id: 'first', name: 'Office computer' };
const SECOND_CONSUMER = { id: 'second', name: 'Laptop' };

it('returns 409 to a consumer other than the first', async ({ connector }) => {
  await pullBatch(connector, { consumer: FIRST_CONSUMER });

  const response = await connector.post('/connector/exports', { consumer: SECOND_CONSUMER });

  expect(response).toMatchObject({ status: 409, body: { code: 'other_consumer' } });
});

it('returns a batch to a request without a consumer', async ({ connector, employee }) => {
  await pullBatch(connector, { consumer: FIRST_CONSUMER });
  await syncWorkPeriod(employee);

  expect((await pullBatch(connector)).clockEvents).toHaveLength(3);
});

it('returns the unacknowledged batch to a replacement', async ({ connector, employee }) => {
  await syncWorkPeriod(employee);
  const { id } = await pullBatch(connector, { consumer: FIRST_CONSUMER });

  const { body } = await connector.put('/connector/export-consumer', SECOND_CONSUMER);

  expect(body).toEqual({ previousConsumer: FIRST_CONSUMER, unacknowledgedBatchId: id });
  expect(await pullBatch(connector, { consumer: SECOND_CONSUMER })).toMatchObject({ id });
});
