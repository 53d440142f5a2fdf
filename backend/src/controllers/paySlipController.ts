import type { Api } from '../http/api';

export const registerPaySlipRoutes: (api: Api) => void = () => undefined;
