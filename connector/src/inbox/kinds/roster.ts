import type { PublishedShift } from '@shiftlark/domain/schemas/shift';
import { groupBy, sortBy } from 'es-toolkit/array';

import { deriveExternalId } from '../derivedIds';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { replaceRecords } from '../massCancel';
import type { SourceRecord } from '../publishing';
import {
  listRosterKeys,
  readRoster,
  type Roster,
  ROSTER_FORMAT,
  type ShiftRecord,
} from './rosterRecords';

/**
 * A shift without a Shift ID is identified by its employee (its role, if it is available), date,
 * location and index among the shifts that share those. No time is included, so a changed time is
 * a changed shift. The id includes the group size, so adding or removing a shift changes every id
 * in the group, and the server matches those shifts by time instead of by a shifted index.
 */
function assignExternalIds(records: ShiftRecord[]): SourceRecord<PublishedShift>[] {
  const sortedRecords = sortBy(records, [
    ({ row }) => row.values.start,
    ({ row }) => row.values.end,
  ]);
  const groups = groupBy(sortedRecords, ({ row, fields }) => {
    const { externalId, employeeExternalId, role, location } = fields;
    return deriveExternalId([
      externalId,
      employeeExternalId ?? { role },
      row.values.date,
      location,
    ]);
  });
  return Object.entries(groups).flatMap(([groupId, group]) =>
    group.map(({ row, fields }, index) => {
      const { externalId = `${groupId}-${index + 1}of${group.length}` } = fields;
      return { row, fields: { ...fields, externalId } };
    }),
  );
}

async function publishRoster(
  roster: Roster | undefined,
  context: FileContext,
): Promise<PublishResult> {
  if (!roster) return { summary: 'no shifts in the file, so nothing changes.' };
  const records = assignExternalIds(roster.records);
  const replaceRange = { ...roster.range, locations: roster.locations };
  return replaceRecords(
    { records, recordNoun: 'shift', path: '/connector/shifts', listName: 'shifts' },
    replaceRange,
    context,
  );
}

export const rosterFile = defineFileKind({
  ...ROSTER_FORMAT,
  listRecordKeys: listRosterKeys,
  publishTable: (table, context) => publishRoster(readRoster(table, context), context),
});
