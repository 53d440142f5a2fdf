import type { Api } from '../http/api';

export const registerShiftRequestRoutes: (api: Api) => void = () => undefined;
