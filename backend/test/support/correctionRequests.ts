import { TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrectionInput } from '@shiftlark/domain/testing/correctionBuilders';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listItems } from './listItems';

export function postCorrection(caller, overrides = {}) {
  return caller.post('/timesheet-corrections', buildCorrectionInput(overrides));
}

export function submitCorrection(caller, overrides = {}) {
  return requireSuccess(postCorrection(caller, overrides));
}

export function postCorrectionDecision(manager, correction, decision = { status: 'approved' }) {
  return manager.post(`/timesheet-corrections/${correction.id}/decision`, decision);
}

export function postCorrectionWithdrawal(caller, correction) {
  return caller.post(`/timesheet-corrections/${correction.id}/withdrawal`, {});
}

export function postReviewDecision(manager, employee, status, events) {
  return manager.post('/review-items/decision', {
    employeeId: employee.id,
    date: TEST_DATE,
    status,
    clockEventIds: events.map((event) => event.id),
  });
}

export function listReviewItems(manager) {
  return listItems(manager, '/review-items');
}
