import type { Api } from '../http/api';

export const registerLeaveBalanceRoutes: (api: Api) => void = () => undefined;
