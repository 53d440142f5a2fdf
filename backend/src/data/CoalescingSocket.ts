import { Socket } from 'node:net';

/**
 * pg corks its socket around each query. Uncorking later sends the queries that start together in one
 * system call, and those calls are the largest cost of a short transaction.
 */
export class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
