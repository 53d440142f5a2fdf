import { toWallClock } from '@shiftlark/domain/businessDate';
import { memoize } from 'es-toolkit/function/memoize';

import { formatDate } from '../../../formatting';
import type { ValuesDescriber } from '../../fileChanges';
import { defineFileKind, type FileContext, type PublishResult } from '../../FileKind';
import { canCancelOmittedRecords } from '../../massCancel';
import { type Publication, publishRecords } from '../../publishing';
import { selectReplacedLocations } from './replacedLocations';
import { listRosterKeys, readRoster, type Roster, ROSTER_FORMAT } from './rosterRecords';

function createShiftDescriber(timezone: string): ValuesDescriber {
  const formatInstant = memoize((instant: string) => {
    const { date, time } = toWallClock(instant, timezone);
    return { date: formatDate(date), time };
  });
  return (values) => {
    const start = formatInstant(String(values.start));
    const end = formatInstant(String(values.end));
    return {
      ...(values.employeeExternalId === null && { employee: 'Available' }),
      date: start.date,
      times: `${start.time} to ${end.date === start.date ? '' : `${end.date} `}${end.time}`,
      role: String(values.role),
      location: String(values.location),
      notes: String(values.notes ?? ''),
    };
  };
}

async function publishRoster(
  roster: Roster | undefined,
  context: FileContext,
): Promise<PublishResult> {
  if (!roster) return { summary: 'no shifts in the file, so nothing changes.' };
  const publication: Publication = {
    records: roster.records,
    recordNoun: 'shift',
    path: '/connector/shifts',
    listName: 'shifts',
    describeValues: createShiftDescriber(context.business.timezone),
  };
  if (!canCancelOmittedRecords(context)) return publishRecords(publication, context);

  const locations = await selectReplacedLocations(publication, roster, context);
  const replaceRange = { ...roster.range, locations };
  return publishRecords({ ...publication, otherFields: { replaceRange } }, context);
}

export const rosterFile = defineFileKind({
  ...ROSTER_FORMAT,
  listRecordKeys: listRosterKeys,
  publishTable: (table, context) => publishRoster(readRoster(table, context), context),
});
