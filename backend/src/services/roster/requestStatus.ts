import type { RosterRequest } from '@shiftlark/domain/schemas/request';

import { ConflictError } from '../errors';

export function assertRequestPending({ id, status }: RosterRequest): void {
  if (status !== 'pending')
    throw new ConflictError('request_not_pending', `Request ${id} is already ${status}`);
}
