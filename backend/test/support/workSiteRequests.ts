import { requireSuccess } from '../../../dev/harness/apiClient';

export function publishWorkSites(connector, workSites, query = '') {
  return requireSuccess(connector.put(`/connector/work-sites${query}`, { workSites }));
}
