import type { Message } from './schemas/message';

/**
 * Whether `message` was sent to the side of its thread that `viewerId` is on. A thread has two sides:
 * its employee, and management. A manager is the employee in their own thread.
 */
export function isIncomingMessage(
  { senderId, threadEmployeeId }: Pick<Message, 'senderId' | 'threadEmployeeId'>,
  viewerId: string,
): boolean {
  const isFromEmployee = senderId === threadEmployeeId;
  return viewerId === threadEmployeeId ? !isFromEmployee : isFromEmployee;
}
