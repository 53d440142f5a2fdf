import { type DateRange, isDateInRange, splitDateRange } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import { MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import {
  type TimesheetRecordsResponse,
  timesheetRecordsSchema,
} from '@shiftlark/domain/schemas/timesheetRecords';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ApiClient } from '../api/ApiClient';
import { queryKeys } from '../queryKeys';

/** What the server holds about the dates of `employeeId` in `range`, and the date on each side. */
export interface TimesheetRecords extends TimesheetRecordsResponse {
  employeeId: string;
  range: DateRange;
}

async function fetchTimesheetRecords(
  api: ApiClient,
  employeeId: string,
  range: DateRange,
): Promise<TimesheetRecords> {
  const responses = await Promise.all(
    splitDateRange(range, MAX_DATE_RANGE_DAYS).map((part) =>
      api.get('/timesheet-records', timesheetRecordsSchema, { ...part, employeeId }),
    ),
  );
  const mergeLists = <Item extends { id: string }>(
    selectList: (response: TimesheetRecordsResponse) => Item[],
  ): Item[] => uniqBy(responses.flatMap(selectList), ({ id }) => id);

  return {
    employeeId,
    range,
    clockEvents: mergeLists(({ clockEvents }) => clockEvents),
    corrections: mergeLists(({ corrections }) => corrections),
    shifts: mergeLists(({ shifts }) => shifts),
    timesheets: mergeLists(({ timesheets }) => timesheets),
  };
}

function listCachedRecords(
  queryClient: QueryClient,
  employeeId: string,
): { queryKey: QueryKey; records: TimesheetRecords }[] {
  return queryClient
    .getQueriesData<TimesheetRecords>({ queryKey: queryKeys.timesheets })
    .flatMap(([queryKey, records]) =>
      records?.employeeId === employeeId ? { queryKey, records } : [],
    );
}

/** Applies `update` to each cached download that overlaps `range`, and keeps its download time. */
function updateCachedRecords(
  queryClient: QueryClient,
  { employeeId, range }: Pick<TimesheetRecords, 'employeeId' | 'range'>,
  update: (records: TimesheetRecords) => TimesheetRecords,
): void {
  for (const { queryKey, records } of listCachedRecords(queryClient, employeeId)) {
    if (records.range.to < range.from || range.to < records.range.from) continue;
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, update(records), { updatedAt });
  }
}

function replaceSharedDates(older: TimesheetRecords, newer: TimesheetRecords): TimesheetRecords {
  const isShared = ({ date }: { date: string }): boolean =>
    isDateInRange(date, older.range) && isDateInRange(date, newer.range);
  const replaceItems = <Item extends { date: string }>(
    olderItems: Item[],
    newerItems: Item[],
  ): Item[] => [...olderItems.filter((item) => !isShared(item)), ...newerItems.filter(isShared)];
  return {
    ...older,
    clockEvents: replaceItems(older.clockEvents, newer.clockEvents),
    corrections: replaceItems(older.corrections, newer.corrections),
    timesheets: replaceItems(older.timesheets, newer.timesheets),
  };
}

/** Also updates the same dates in every other download, so that no two screens disagree on a day. */
export async function downloadTimesheetRecords(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  employeeId: string,
  range: DateRange,
): Promise<TimesheetRecords> {
  const records = await fetchTimesheetRecords(api, employeeId, range);
  updateCachedRecords(queryClient, records, (older) => replaceSharedDates(older, records));
  return records;
}

/** The range of a cached download that includes `date`, such as a week or a pay period. */
export function findDownloadedRange(
  queryClient: QueryClient,
  employeeId: string,
  date: string,
): DateRange | undefined {
  return listCachedRecords(queryClient, employeeId)
    .map(({ records }) => records.range)
    .find((range) => isDateInRange(date, range));
}

/** Shows the server's copy of a changed `correction` at once, even if the refetch then fails. */
export function cacheCorrection(queryClient: QueryClient, correction: Correction): void {
  const { employeeId, date } = correction;
  const range = includeAdjacentDates({ from: date, to: date });
  updateCachedRecords(queryClient, { employeeId, range }, (records) => {
    const otherCorrections = records.corrections.filter(({ id }) => id !== correction.id);
    return { ...records, corrections: [...otherCorrections, correction] };
  });
}
