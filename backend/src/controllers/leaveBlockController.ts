import type { Api } from '../http/api';

export const registerLeaveBlockRoutes: (api: Api) => void = () => undefined;
