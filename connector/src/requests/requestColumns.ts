import { idSchema } from '@shiftlark/domain/schemas/common';
import { decisionReasonSchema } from '@shiftlark/domain/schemas/request';

import type { Columns, RowValues } from '../table/columns';
import { CellError } from '../values/CellError';
import { parseYesOrNo } from '../values/choices';

export const UNKNOWN_REQUEST_MESSAGE =
  'is not a request that Shiftlark knows. Copy it again from the requests file in the outbox';

/** A column that the outbox writes for the approver, and that the inbox ignores. */
const INFORMATIONAL = { isOptional: true, emptyValue: '' } as const;

function parseRequestId(text: string): string {
  const id = idSchema.safeParse(text).data;
  if (!id) throw new CellError(UNKNOWN_REQUEST_MESSAGE);
  return id;
}

export const REQUEST_COLUMNS = {
  id: { header: 'Request ID', parse: parseRequestId },
  kind: { header: 'Kind', ...INFORMATIONAL },
  employeeExternalId: { header: 'Employee number', ...INFORMATIONAL },
  lastName: { header: 'Last name', ...INFORMATIONAL },
  firstName: { header: 'First name', ...INFORMATIONAL },
  createdAt: { header: 'Requested at', ...INFORMATIONAL },
  description: { header: 'Details', ...INFORMATIONAL },
  isApproved: { header: 'Decision', emptyValue: null, parse: parseYesOrNo },
  reason: {
    header: 'Reason',
    isRemark: true,
    isOptional: true,
    emptyValue: undefined,
    schema: decisionReasonSchema,
  },
} as const satisfies Columns;

export type RequestValues = RowValues<typeof REQUEST_COLUMNS>;
