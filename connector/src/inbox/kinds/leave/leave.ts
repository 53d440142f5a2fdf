import type { RecordValues } from '@shiftlark/domain/schemas/publish';

import { formatDateOrRange } from '../../../formatting';
import { defineFileKind, type FileContext, type PublishResult } from '../../FileKind';
import { canCancelOmittedRecords, confirmCancellation } from '../../massCancel';
import { previewRecords, type Publication, publishRecords } from '../../publishing';
import { type Leave, LEAVE_FORMAT, listLeaveKeys, readLeave } from './leaveRecords';

function describeLeave({
  kind,
  type,
  start,
  end,
  startTime,
  endTime,
  weekdays,
}: RecordValues): Record<string, string> {
  return {
    kind: kind === 'unavailable' ? 'Unavailable' : '',
    type: String(type),
    dates: formatDateOrRange(String(start), String(end)),
    days: String(weekdays ?? ''),
    times: startTime ? `${String(startTime)} to ${String(endTime)}` : '',
  };
}

async function publishLeave({ rows, range }: Leave, context: FileContext): Promise<PublishResult> {
  const recordNoun = 'leave record';
  const publication: Publication = {
    records: rows.map((row) => ({ row, fields: row.values })),
    recordNoun,
    path: '/connector/leave-blocks',
    listName: 'leaveBlocks',
    describeValues: describeLeave,
  };
  if (!range || !canCancelOmittedRecords(context)) return publishRecords(publication, context);

  const replacement = { ...publication, otherFields: { replaceRange: range } };
  const preview = await previewRecords(replacement, context, 'cancelled');
  const storedCount = preview.cancelledCount + preview.changedCount + preview.unchangedCount;
  const cancellation = { recordNoun, range, cancelledRecords: preview.changes, storedCount };
  return publishRecords(
    confirmCancellation(cancellation, context) ? replacement : publication,
    context,
  );
}

export const leaveFile = defineFileKind({
  ...LEAVE_FORMAT,
  listRecordKeys: listLeaveKeys,
  publishTable: (table, context) => publishLeave(readLeave(table, context.fileName), context),
});
