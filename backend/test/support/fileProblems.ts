import { requireSuccess } from '../../../dev/harness/apiClient';

export const FILE_PROBLEM = {
  fileName: 'roster.csv',
  status: 'failed',
  description: '1 error, in row 5 under Employee number',
  occurredAt: '2027-03-09T22:00:00.000Z',
};

export function reportFileProblems(connector, problems, sourceId = 'desktop') {
  return requireSuccess(connector.put(`/connector/file-problems/${sourceId}`, { problems }));
}
