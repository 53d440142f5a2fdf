import type { Api } from '../http/api';

export const registerMessageRoutes: (api: Api) => void = () => undefined;
