import type { Business } from '@shiftlark/domain/schemas/business';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  createDetailTextsSchema,
  type DetailChange,
  type DetailChangeInput,
  type DetailFields,
  findDetailDifference,
} from '@shiftlark/domain/schemas/detailChange';
import { and, eq } from 'drizzle-orm';
import { isEqual, mapValues } from 'es-toolkit';
import { z } from 'zod';

import { detailChanges } from '../../models/detailChanges';
import { employees } from '../../models/employees';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError, listErrorDetails } from '../errors';
import { defineKeyset } from '../pagination';
import type { RequestKind } from './requestService';

const detailChangeKeyset = defineKeyset({
  columns: { sequenceNumber: detailChanges.sequenceNumber },
  schema: z.object({ sequenceNumber: z.int() }),
  direction: 'descending',
  pageSize: 20,
});

function parseFields(
  { fields }: DetailChangeInput,
  { countryCode }: Business,
): Partial<DetailFields> {
  const texts = mapValues(fields, (text) => text ?? '');
  const result = createDetailTextsSchema(countryCode).partial().safeParse(texts);
  if (result.success) return result.data;
  throw new InvalidInputError(listErrorDetails(result.error, ['fields']));
}

/** Returns the caller's latest change if it has `status`, and `fields` would have produced it. */
async function findRepeatedChange(
  context: EmployeeContext,
  fields: Partial<DetailFields>,
  status: DetailChange['status'],
): Promise<DetailChange | undefined> {
  const [change] = (await listDetailChanges(context, {})).items;
  if (change?.status !== status) return undefined;
  const difference = findDetailDifference(
    { ...context.employee, ...change.previousFields },
    fields,
  );
  return isEqual(difference?.fields, change.fields) ? change : undefined;
}

/**
 * Stores the fields that differ from the caller's details, until the desktop system decides. A retry
 * after a lost response returns the stored change.
 */
export async function requestDetailChange(
  context: EmployeeContext,
  input: DetailChangeInput,
): Promise<DetailChange> {
  const { database, business, employee, now } = context;
  const fields = parseFields(input, business);
  const difference = findDetailDifference(employee, fields);
  const repeatedChange = await findRepeatedChange(
    context,
    fields,
    difference ? 'pending' : 'accepted',
  );
  if (repeatedChange) return repeatedChange;
  if (!difference)
    throw new InvalidInputError([{ path: ['fields'], message: 'must change at least one value' }]);

  const [detailChange] = await database
    .insert(detailChanges)
    .values({
      ...difference,
      employeeId: employee.id,
      status: 'pending',
      createdAt: now.toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (!detailChange)
    throw new ConflictError('detail_change_pending', 'Another detail change is already pending');
  return detailChange;
}

export async function listDetailChanges(
  { database, employee }: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<DetailChange>> {
  const rows = await database
    .select()
    .from(detailChanges)
    .where(
      and(
        eq(detailChanges.employeeId, employee.id),
        detailChangeKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...detailChangeKeyset.orderBy)
    .limit(detailChangeKeyset.limit);
  return detailChangeKeyset.buildPage(rows);
}

export const detailChangeKind: RequestKind<DetailChange> = {
  name: 'detail_change',
  notPendingErrorCode: 'already_decided',

  async findRequest(transaction, id) {
    const [request] = await transaction
      .select()
      .from(detailChanges)
      .where(eq(detailChanges.id, id));
    return request;
  },

  async applyOutcome(transaction, { now }, request, { status, reason }) {
    const { id, employeeId, fields } = request;
    const decidedAt = status === 'withdrawn' ? null : now.toISOString();
    const changes = { status, reason: reason || null, decidedAt };
    await transaction.update(detailChanges).set(changes).where(eq(detailChanges.id, id));
    // employees.lastPublished is unchanged, so a stale publish does not undo the accepted fields.
    if (status === 'accepted')
      await transaction.update(employees).set(fields).where(eq(employees.id, employeeId));
    return { ...request, ...changes };
  },

  describeDecision: ({ status }) => ({
    title: status === 'accepted' ? 'Details updated' : 'Details not updated',
    body: `Your employer ${status === 'accepted' ? 'accepted' : 'did not accept'} the change to your details.`,
    target: { kind: 'my_details' },
  }),
};
