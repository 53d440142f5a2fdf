import { setImmediate } from 'node:timers/promises';

import { buildActivationLink } from '@shiftlark/domain/activationLink';
import { formatFullName } from '@shiftlark/domain/personName';
import type { ActivationCode } from '@shiftlark/domain/schemas/auth';
import type { Business } from '@shiftlark/domain/schemas/business';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { escape } from 'es-toolkit/string/escape';
import { renderSVG } from 'uqr';

export interface Invitation extends ActivationCode {
  employee: Employee;
}

/** The QR standard requires a `border` of 4 modules. Level M corrects a crease or a smudge. */
const QR_CODE_OPTIONS = { border: 4, ecc: 'M', pixelSize: 1 } as const;

const STYLE_SHEET = `
  @page { margin: 12mm; }
  body { margin: 0 auto; max-width: 186mm; color: #17202b; font: 10.5pt/1.4 system-ui, sans-serif; }
  header { margin: 8mm 0; }
  article { display: grid; grid-template-columns: 1fr 42mm; gap: 4mm; align-items: center; margin-bottom: -1px; padding: 5mm 6mm; border: 1px dashed #a9b4c2; break-inside: avoid; overflow-wrap: anywhere; }
  svg { display: block; shape-rendering: crispEdges; }
  h1, h2, p, dd { margin: 0; }
  h2 { font-size: 15pt; line-height: 1.2; }
  ol { margin: 2mm 0 3mm; padding-left: 5mm; }
  dl { display: grid; grid: auto auto / auto-flow auto; justify-content: start; column-gap: 7mm; margin: 1.5mm 0; }
  dd { font: bold 12pt Consolas, monospace; }
  dt, small { color: #566273; font-size: 8.5pt; }
  dt { white-space: nowrap; }
  .employer { color: #006cab; font-weight: bold; }
  @media print { header { display: none; } }
`;

function renderInvitation(apiUrl: string, business: Business, invitation: Invitation): string {
  const { employee, activationCode, expiresAt } = invitation;
  const expiry = new Date(expiresAt).toLocaleString('en-AU', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: business.timezone,
  });
  const activationLink = buildActivationLink(apiUrl, {
    businessCode: business.code,
    username: employee.externalId,
    activationCode,
  });
  return `<article>
  <div>
    <p class="employer">${escape(business.name)}</p>
    <h2>${escape(formatFullName(employee))}</h2>
    <ol>
      <li>Get <b>Shiftlark</b> from the App Store or Google Play.</li>
      <li>Scan the QR code with your phone’s camera.</li>
    </ol>
    <small>Or open Shiftlark, tap <b>First time, or forgot your password?</b> and enter:</small>
    <dl>
      <dt>Business code</dt><dd>${escape(business.code)}</dd>
      <dt>Employee number</dt><dd>${escape(employee.externalId)}</dd>
      <dt>Activation code</dt><dd>${escape(activationCode)}</dd>
    </dl>
    <small>Keep this invitation to yourself. It works once, until ${expiry}.</small>
  </div>
  <div role="img" aria-label="QR code">${renderSVG(activationLink, QR_CODE_OPTIONS)}</div>
</article>`;
}

export async function renderInvitationPage(
  apiUrl: string,
  business: Business,
  invitations: Invitation[],
): Promise<string> {
  const articles: string[] = [];
  for (const invitation of invitations) {
    articles.push(renderInvitation(apiUrl, business, invitation));
    // A QR code takes milliseconds. Yields to Office's requests and the lock's refresh timer.
    await setImmediate();
  }
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Shiftlark invitations for ${escape(business.name)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
  <h1>Shiftlark invitations</h1>
  <p>Print this page, cut along the lines, and give each person only their own invitation.</p>
</header>
<main>
${articles.join('\n')}
</main>
</body>
</html>
`;
}
