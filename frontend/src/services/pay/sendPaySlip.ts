import { formatFullName } from '@shiftlark/domain/personName';
import type { Profile } from '@shiftlark/domain/schemas/employee';
import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import { deburr } from 'es-toolkit/string/deburr';

import { formatFullPayPeriod } from '../../formatting/paySlips';
import type { DocumentService, MailDraft } from './DocumentService';
import { buildPaySlipHtml } from './paySlipHtml';

export type SendMethod = 'email' | 'share';

/** Keeps only ASCII letters and digits, which every file system and mail client accepts. */
function buildFileName(paySlip: PaySlip, profile: Profile): string {
  const baseName = deburr(`Pay slip ${formatFullName(profile)} ${paySlip.periodEnd}`);
  return `${baseName.replace(/[^a-z\d]+/gi, '-')}.pdf`;
}

function buildMailDraft(paySlip: PaySlip, profile: Profile, attachmentUri: string): MailDraft {
  return {
    recipients: profile.email ? [profile.email] : [],
    subject: `Pay slip, ${formatFullPayPeriod(paySlip)}`,
    body: `The pay slip for ${formatFullName(profile)} from ${profile.business.name} is attached.`,
    attachmentUri,
  };
}

/** Opens the mail composer or the share sheet with the slip as a PDF. Without a mail account, shares. */
export async function sendPaySlip(
  method: SendMethod,
  documents: DocumentService,
  paySlip: PaySlip,
  profile: Profile,
  isSessionOpen: () => boolean,
): Promise<void> {
  const canComposeMail = method === 'email' && (await documents.canComposeMail());
  const html = buildPaySlipHtml(paySlip, profile);
  const fileUri = await documents.createPdf(html, buildFileName(paySlip, profile));

  // A sign-out during printing deleted the files before this one existed.
  if (!isSessionOpen()) {
    documents.deleteAllFiles();
    return;
  }

  if (canComposeMail) await documents.composeMail(buildMailDraft(paySlip, profile, fileUri));
  else await documents.sharePdf(fileUri);
}
