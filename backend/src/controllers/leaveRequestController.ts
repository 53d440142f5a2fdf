import type { Api } from '../http/api';

export const registerLeaveRequestRoutes: (api: Api) => void = () => undefined;
