import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { AxiosAdapter } from 'axios';

/** Fails every request while `isOnline` is false, as airplane mode does. */
export function createFakeNetwork<Flag extends Services['isOnline']>(
  httpAdapter: AxiosAdapter,
  isOnline: Flag,
): { httpAdapter: AxiosAdapter; isOnline: Flag } {
  return {
    isOnline,
    httpAdapter: (config) =>
      isOnline.get() ? httpAdapter(config) : Promise.reject(new Error('Network Error')),
  };
}
