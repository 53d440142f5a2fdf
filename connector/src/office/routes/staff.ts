import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { Hono } from 'hono';
import { z } from 'zod';

import { listEmployees, setSuspension, signOutEverywhere } from '../../api/employees';
import { getInvitationDirectory, saveInvitations } from '../../invitations/saveInvitations';
import { getToday } from '../../session';
import {
  type OfficeContext,
  type OfficeEnv,
  parseForm,
  redirectTo,
  sendPage,
  startJob,
} from '../http';
import { getEmployeePath, renderEmployeePage } from '../views/staff/employeePage';
import { renderInvitationsPage } from '../views/staff/invitationsPage';
import { renderStaffPage } from '../views/staff/staffPage';

const employeeFormSchema = z.object({ employeeNumber: z.string().min(1) });
const suspensionFormSchema = employeeFormSchema.extend({ isSuspended: z.stringbool() });

function findPrintoutPath(context: OfficeContext): string | undefined {
  const fileName = basename(context.req.param('name') ?? '');
  const path = join(getInvitationDirectory(context.var.office.paths), fileName);
  return fileName.endsWith('.html') && existsSync(path) ? path : undefined;
}

export const staffRoutes = new Hono<OfficeEnv>();

staffRoutes.get('/', async (context) => {
  const session = await context.var.office.openSession();
  const employees = await listEmployees(session.api);
  return sendPage(context, renderStaffPage(employees, getToday(session), new URL(context.req.url)));
});

staffRoutes.get('/employee', async (context) => {
  const session = await context.var.office.openSession();
  const employees = await listEmployees(session.api);
  const employee = employees.find(({ externalId }) => externalId === context.req.query('number'));
  if (!employee) return context.notFound();
  return sendPage(context, renderEmployeePage(employee, getToday(session)));
});

staffRoutes.post('/sign-out', async (context) => {
  const { employeeNumber } = await parseForm(context, employeeFormSchema);
  const { api } = await context.var.office.openSession();
  await signOutEverywhere(api, employeeNumber);
  return redirectTo(context, {
    path: getEmployeePath(employeeNumber),
    notice: { tone: 'success', title: 'Signed out on every phone' },
  });
});

staffRoutes.post('/suspension', async (context) => {
  const { employeeNumber, isSuspended } = await parseForm(context, suspensionFormSchema);
  const { api } = await context.var.office.openSession();
  await setSuspension(api, employeeNumber, isSuspended);
  return redirectTo(context, {
    path: getEmployeePath(employeeNumber),
    notice: { tone: 'success', title: isSuspended ? 'Access is suspended' : 'Access is restored' },
  });
});

staffRoutes.post('/invitations', async (context) => {
  const { employeeNumber } = await parseForm(context, employeeFormSchema.partial());
  const description = {
    title: 'Making invitations',
    section: 'staff',
    formPath: '/staff',
  } as const;
  return startJob(context, description, async (session, reportProgress) => {
    const result = await saveInvitations(session, { employeeNumber, reportProgress });
    if (!result)
      return { path: '/staff', notice: { tone: 'info', title: 'Nobody needs an invitation' } };
    return { path: `/staff/invitations/${encodeURIComponent(basename(result.pagePath))}` };
  });
});

staffRoutes.get('/invitations/:name', (context) => {
  const path = findPrintoutPath(context);
  return path ? sendPage(context, renderInvitationsPage(path)) : context.notFound();
});

staffRoutes.get('/printouts/:name', async (context) => {
  const path = findPrintoutPath(context);
  return path ? context.html(await readFile(path, 'utf8')) : context.notFound();
});
