import type { html } from 'hono/html';

/** The template tag escapes every string that it interpolates, and omits false, null and undefined. */
export { html } from 'hono/html';

export type Html = ReturnType<typeof html>;
export type Content = Html | string | false | null | undefined | Content[];
