import { issueActivationCode } from '../../../dev/harness/accounts';
import { createApiClient, requireSuccess } from '../../../dev/harness/apiClient';
import { postActivation } from './employeeRequests';

/** Returns a client with a new session of `employee`. */
export async function signInAgain({ business, credentials }) {
  const { token } = await requireSuccess(
    createApiClient(business.apiUrl).post('/auth/sign-in', credentials),
  );
  return createApiClient(business.apiUrl, token);
}

/** Issues a calendar link and an activation code. The returned function tries them and the token. */
export async function issueSecrets(employee) {
  const { business, externalId } = employee;
  const { token } = await requireSuccess(employee.post('/me/calendar-subscription'));
  const activationCode = await issueActivationCode(business, externalId);
  return async () => ({
    token: (await employee.get('/me')).status,
    calendarLink: (await fetch(`${business.apiUrl}/calendars/${token}/roster.ics`)).status,
    activationCode: (await postActivation(employee, activationCode)).status,
  });
}
