import type { Api } from '../http/api';

export const registerNotificationRoutes: (api: Api) => void = () => undefined;
