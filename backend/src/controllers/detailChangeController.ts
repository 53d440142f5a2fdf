import type { Api } from '../http/api';

export const registerDetailChangeRoutes: (api: Api) => void = () => undefined;
