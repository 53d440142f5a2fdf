import type { Api } from '../http/api';

export const registerPostedShiftRoutes: (api: Api) => void = () => undefined;
