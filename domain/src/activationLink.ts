import type { z } from 'zod';

import { activationSchema } from './schemas/auth';

/** The API's page that passes its URL fragment on to `APP_ACTIVATION_URL`. */
export const ACTIVATION_PAGE_PATH = '/activate';
export const APP_ACTIVATION_URL = 'shiftlark://activate';

const activationLinkSchema = activationSchema.omit({ password: true });
export type ActivationLinkFields = z.infer<typeof activationLinkSchema>;

/**
 * Returns a web URL, because many camera and messaging apps do not open a custom scheme. `fields` go
 * in the fragment, which a browser does not send, so no server logs them.
 */
export function buildActivationLink(apiUrl: string, fields: ActivationLinkFields): string {
  const fragment = new URLSearchParams(fields).toString();
  return `${apiUrl.replace(/\/$/, '')}${ACTIVATION_PAGE_PATH}#${fragment}`;
}

/** Returns null unless `url` is `APP_ACTIVATION_URL` with every field in its query. */
export function parseAppActivationUrl(url: string): ActivationLinkFields | null {
  const [baseUrl, query] = url.split('?');
  if (baseUrl !== APP_ACTIVATION_URL) return null;
  return (
    activationLinkSchema.safeParse(Object.fromEntries(new URLSearchParams(query))).data ?? null
  );
}
