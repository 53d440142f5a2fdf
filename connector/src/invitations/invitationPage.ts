import { formatFullName } from '@shiftlark/domain/personName';
import type { ActivationCode } from '@shiftlark/domain/schemas/auth';
import type { Business } from '@shiftlark/domain/schemas/business';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { escape } from 'es-toolkit/string';

export interface Invitation extends ActivationCode {
  employee: Employee;
}

const STYLE_SHEET = `
  @page { margin: 12mm; }
  body { margin: 0 auto; max-width: 186mm; color: #17202b; font: 10.5pt/1.4 system-ui, sans-serif; }
  header { margin: 8mm 0; }
  main { display: grid; grid-template-columns: 1fr 1fr; }
  article { padding: 6mm; border: 1px dashed #a9b4c2; break-inside: avoid; overflow-wrap: anywhere; }
  h1, h2, p, dd { margin: 0; }
  h2 { margin-bottom: 2mm; font-size: 15pt; line-height: 1.2; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 1mm 4mm; align-items: baseline; }
  dd { font: bold 12pt Consolas, monospace; }
  dt, small { color: #566273; }
  .employer { color: #006cab; font-weight: bold; }
  @media print { header { display: none; } }
`;

function renderInvitation(business: Business, invitation: Invitation): string {
  const { employee, activationCode, expiresAt } = invitation;
  const expiry = new Date(expiresAt).toLocaleString('en-AU', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: business.timezone,
  });
  return `<article>
  <p class="employer">${escape(business.name)}</p>
  <h2>${escape(formatFullName(employee))}</h2>
  <p>Open Shiftlark on your phone and tap <b>First time, or forgot your password?</b> Enter these details, then choose a password.</p>
  <dl>
    <dt>Business code</dt><dd>${escape(business.code)}</dd>
    <dt>Employee number</dt><dd>${escape(employee.externalId)}</dd>
    <dt>Activation code</dt><dd>${escape(activationCode)}</dd>
  </dl>
  <small>Keep this code to yourself. It works once, until ${expiry}.</small>
</article>`;
}

export function renderInvitationPage(business: Business, invitations: Invitation[]): string {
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
${invitations.map((invitation) => renderInvitation(business, invitation)).join('\n')}
</main>
</body>
</html>
`;
}
