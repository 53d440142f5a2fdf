import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { activationCodeSchema } from '@shiftlark/domain/schemas/auth';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';

import { listEmployees } from '../api/employees';
import { OWNER_ONLY_FILE_MODE } from '../directory/ownerOnlyFile';
import type { Paths } from '../directory/paths';
import { findUnusedPath } from '../directory/unusedPath';
import { ConnectorError } from '../errors';
import { formatCount, formatNumber } from '../formatting';
import { getToday, type Session } from '../session';
import { type Invitation, renderInvitationPage } from './invitationPage';

const CODES_PER_PROGRESS_LINE = 100;

interface InvitationOptions {
  /** Without it, everyone for whom `needsInvitation` holds is invited. */
  employeeNumber?: string;
  reportProgress: (message: string) => void;
}

export function getInvitationDirectory({ root }: Paths): string {
  return join(root, 'invitations');
}

export function needsInvitation(employee: Employee, today: string): boolean {
  return !employee.activatedAt && !employee.isSuspended && isEmployedOn(employee, today);
}

function selectInvitees(
  employees: Employee[],
  employeeNumber: string | undefined,
  today: string,
): Employee[] {
  if (employees.length === 0) {
    throw new ConnectorError('Shiftlark has no employees yet, so sync an employees file first.');
  }
  if (employeeNumber === undefined) {
    return employees.filter((employee) => needsInvitation(employee, today));
  }
  const employee = employees.find(({ externalId }) => externalId === employeeNumber);
  if (!employee) throw new ConnectorError(`No employee has the number ${employeeNumber}.`);
  return [employee];
}

async function issueInvitations(
  { api }: Session,
  employees: Employee[],
  { reportProgress }: InvitationOptions,
): Promise<Invitation[]> {
  const invitations: Invitation[] = [];
  for (const employee of employees) {
    const code = await api.sendRequest(
      'POST',
      '/connector/activation-codes',
      activationCodeSchema,
      { employeeExternalId: employee.externalId },
    );
    invitations.push({ employee, ...code });
    if (invitations.length % CODES_PER_PROGRESS_LINE === 0) {
      const total = formatCount(employees.length, 'code');
      reportProgress(`Made ${formatNumber(invitations.length)} of ${total}...`);
    }
  }
  return invitations;
}

/** Issues codes, which replace earlier ones, and saves a page of them. Returns null without invitees. */
export async function saveInvitations(
  session: Session,
  options: InvitationOptions,
): Promise<{ pagePath: string; invitationCount: number } | null> {
  const { api, business, paths } = session;
  const today = getToday(session);
  const invitees = selectInvitees(await listEmployees(api), options.employeeNumber, today);
  if (invitees.length === 0) return null;

  const outputDirectory = getInvitationDirectory(paths);
  await mkdir(outputDirectory, { recursive: true });
  const invitations = await issueInvitations(session, invitees, options);
  const page = await renderInvitationPage(api.url, business, invitations);
  const pagePath = findUnusedPath(outputDirectory, `invitations-${today}.html`);
  await writeFile(pagePath, page, { mode: OWNER_ONLY_FILE_MODE });
  return { pagePath, invitationCount: invitees.length };
}
