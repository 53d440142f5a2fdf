import { TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { runPayDayExport } from '../../../dev/harness/payDayExport';

export const PAY_DAY = { timesheetEndDate: TEST_DATE };

/** Resolves with undefined when nothing is new. */
export function pullBatch(connector, options = {}) {
  return requireSuccess(connector.post('/connector/exports', options));
}

export function acknowledgeBatch(connector, batch) {
  return connector.post(`/connector/exports/${batch.id}/ack`, {});
}

/** Pulls and acknowledges every batch, and returns the records of one list. */
export async function exportRecords(connector, listName, timesheetEndDate = TEST_DATE) {
  const batches = await runPayDayExport(connector, timesheetEndDate);
  return batches.flatMap((batch) => batch[listName]);
}

export function requestAddressChange(employee, address = '2 New St') {
  return requireSuccess(employee.post('/detail-changes', { fields: { address } }));
}
