import { requireSuccess } from '../../../dev/harness/apiClient';

/** Returns the items of the first page of the list at `path`. */
export async function listItems(account, path) {
  const { items } = await requireSuccess(account.get(path));
  return items;
}
