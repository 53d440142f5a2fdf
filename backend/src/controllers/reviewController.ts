import type { Api } from '../http/api';

export const registerReviewRoutes: (api: Api) => void = () => undefined;
