import type { Api } from '../http/api';

export const registerTeamRoutes: (api: Api) => void = () => undefined;
