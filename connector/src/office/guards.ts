import { randomBytes } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { getCookie, setCookie } from 'hono/cookie';
import { secureHeaders } from 'hono/secure-headers';
import { timingSafeEqual } from 'hono/utils/buffer';

import { ConnectorError } from '../errors';
import { MAX_FILE_SIZE_BYTES } from '../inbox/FileSource';

export const LOOPBACK_ADDRESS = '127.0.0.1';
/** Saved pages of invitations, which have inline styles and are shown in a frame. */
export const PRINTOUT_PATH = '/staff/printouts';

/** Leaves room for the form around a file, whose own size `checkFileMetadata` limits. */
const MAX_BODY_SIZE_BYTES = 2 * MAX_FILE_SIZE_BYTES;

const REJECTION_TEXT =
  'To open Office, use the whole address that is shown in the window where you started it.';

export interface Access {
  port: number;
  secret: string;
}

export function createAccess(port: number): Access {
  return { port, secret: randomBytes(32).toString('hex') };
}

export function getEntryUrl({ port, secret }: Access): string {
  return `http://${LOOPBACK_ADDRESS}:${port}/?secret=${secret}`;
}

function createHeaderPolicy(isPrintout: boolean): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [isPrintout ? "'none'" : "'self'"],
      styleSrc: [isPrintout ? "'unsafe-inline'" : "'self'"],
      frameAncestors: [isPrintout ? "'self'" : "'none'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
    },
    // With the default, `no-referrer`, a browser posts forms with `Origin: null`.
    referrerPolicy: 'same-origin',
    strictTransportSecurity: false,
  });
}

const setSecurityHeaders: MiddlewareHandler = (context, next) => {
  context.header('Cache-Control', 'no-store');
  return createHeaderPolicy(context.req.path.startsWith(PRINTOUT_PATH))(context, next);
};

/** A foreign Host is DNS rebinding, and a foreign Origin is another site's form or script. */
function requireOwnOrigin({ port }: Access): MiddlewareHandler {
  const ownHost = `${LOOPBACK_ADDRESS}:${port}`;
  return async (context, next) => {
    const { host, origin } = context.req.header();
    const isOwnOrigin = origin ? origin === `http://${ownHost}` : context.req.method === 'GET';
    return host === ownHost && isOwnOrigin ? next() : context.text(REJECTION_TEXT, 403);
  };
}

/** Exchanges the secret in the entry URL for a cookie, which every other request needs. */
function requireSecret({ port, secret }: Access): MiddlewareHandler {
  // Cookies ignore ports, and one computer can run Office for several businesses.
  const cookieName = `shiftlark-office-${port}`;
  return async (context, next) => {
    if (await timingSafeEqual(context.req.query('secret') ?? '', secret)) {
      setCookie(context, cookieName, secret, { httpOnly: true, sameSite: 'Strict' });
      return context.redirect('/');
    }
    const hasSecret = await timingSafeEqual(getCookie(context, cookieName) ?? '', secret);
    return hasSecret ? next() : context.text(REJECTION_TEXT, 403);
  };
}

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_SIZE_BYTES,
  onError: () => {
    throw new ConnectorError('That is too large to send at once. Split it into smaller files.');
  },
});

/** Every request passes through these, in order. */
export function listGuards(access: Access): MiddlewareHandler[] {
  return [setSecurityHeaders, requireOwnOrigin(access), requireSecret(access), limitBodySize];
}
