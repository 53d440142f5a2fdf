import type { Api } from '../http/api';

export const registerWorkSiteRoutes: (api: Api) => void = () => undefined;
