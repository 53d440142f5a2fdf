import type { Api } from '../http/api';

export const registerCorrectionRoutes: (api: Api) => void = () => undefined;
