import type { PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';

import { deriveExternalId } from '../derivedIds';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { replaceRecords } from '../massCancel';
import { publishRecords, type SourceRecord } from '../publishing';
import { IDENTITY_KEYS, type Leave, LEAVE_FORMAT, listLeaveKeys, readLeave } from './leaveRecords';

function publishLeave({ rows, range }: Leave, context: FileContext): Promise<PublishResult> {
  const records = rows.map((row): SourceRecord<PublishedLeaveBlock> => {
    const { values } = row;
    const externalId =
      values.externalId ?? deriveExternalId(IDENTITY_KEYS.map((key) => values[key]));
    return { row, fields: { ...values, externalId } };
  });
  const publication = {
    records,
    recordNoun: 'leave record',
    path: '/connector/leave-blocks',
    listName: 'leaveBlocks',
  };
  return range ? replaceRecords(publication, range, context) : publishRecords(publication, context);
}

export const leaveFile = defineFileKind({
  ...LEAVE_FORMAT,
  listRecordKeys: listLeaveKeys,
  publishTable: (table, context) => publishLeave(readLeave(table, context.fileName), context),
});
