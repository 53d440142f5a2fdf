import { hasSameAccess, type Profile } from '@shiftlark/domain/schemas/employee';
import type { RecordSet, Updates } from '@shiftlark/domain/schemas/updates';
import type { Query, QueryClient, QueryKey, QueryPersister } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { UpdatePoller } from './UpdatePoller';

/**
 * The offline queries. Invalidating one downloads it. Any other refetch, such as at launch, shares
 * one poll, and downloads only if the revision of its record set has changed.
 */
const OFFLINE_QUERIES: [QueryKey, RecordSet][] = [
  [queryKeys.latestEvents, 'clockEvents'],
  [queryKeys.rejectedEvents, 'rejectedEvents'],
  [queryKeys.recentTimesheets, 'timesheets'],
  [queryKeys.rosterWindow, 'roster'],
  [queryKeys.changedShifts, 'roster'],
  [queryKeys.changedLeave, 'roster'],
  [queryKeys.leaveRequests, 'leaveRequests'],
  [queryKeys.workSites, 'workSites'],
  [queryKeys.teamRosterWindow, 'teamRoster'],
  [queryKeys.teamRosterRange, 'teamRoster'],
  [queryKeys.absences, 'teamRoster'],
  [queryKeys.paySlips, 'paySlips'],
  [queryKeys.leaveBalances, 'leaveBalances'],
  [queryKeys.latestDetailChange, 'detailChanges'],
  [queryKeys.messageThreads, 'messages'],
  [queryKeys.sentGroupMessages, 'messages'],
];

/** The revision that each offline query was last downloaded at, by query hash. */
type DownloadedRevisions = Record<string, string | undefined>;

export function isOfflineQuery(query: Partial<Pick<Query, 'meta'>>): boolean {
  return query.meta?.recordSet !== undefined;
}

function getServerRevision(query: Query, updates: Updates | undefined): string | undefined {
  return updates?.revisions[query.meta?.recordSet as RecordSet];
}

function isCurrent(queryClient: QueryClient, query: Query, updates: Updates): boolean {
  const revisions = queryClient.getQueryData<DownloadedRevisions>(queryKeys.downloadedRevisions);
  return revisions?.[query.queryHash] === getServerRevision(query, updates);
}

/** TanStack Query also sets `isInvalidated` when a fetch fails. */
function hasValidData({ state }: Query): boolean {
  return state.data !== undefined && !state.isInvalidated;
}

/** Wraps the query function of each offline query in a revision check, by the `persister` option. */
export function registerOfflineQueries(queryClient: QueryClient, poller: UpdatePoller): void {
  const downloadIfChanged: QueryPersister = async (download, context, query) => {
    if (query.state.fetchMeta?.fetchMore) return download(context);
    const fetchPromise = query.promise;
    if (hasValidData(query) && isCurrent(queryClient, query, await poller.fetchUpdates()))
      return query.state.data;

    // Read before the download and stored after its data, so that it is never newer than the data.
    const revision = getServerRevision(query, poller.latestUpdates);
    void fetchPromise?.then(
      () =>
        queryClient.setQueryData<DownloadedRevisions>(
          queryKeys.downloadedRevisions,
          (revisions) => ({ ...revisions, [query.queryHash]: revision }),
        ),
      () => undefined,
    );
    return download(context);
  };

  for (const [queryKey, recordSet] of OFFLINE_QUERIES) {
    queryClient.setQueryDefaults(queryKey, {
      meta: { recordSet },
      persister: downloadIfChanged,
      // Restored data is unchecked until the first poll, however recent it is.
      refetchOnMount: () => (poller.latestUpdates ? true : 'always'),
    });
  }
}

/** Downloads each offline query that has changed or failed. A later poll covers one that is fetching. */
export function applyUpdates(queryClient: QueryClient, updates: Updates): void {
  // Every setQueryData call rewrites the persisted cache.
  if (queryClient.getQueryData(queryKeys.unreadMessageCount) !== updates.unreadMessageCount)
    queryClient.setQueryData(queryKeys.unreadMessageCount, updates.unreadMessageCount);
  if (queryClient.getQueryData(queryKeys.requestCount) !== updates.requestCount) {
    queryClient.setQueryData(queryKeys.requestCount, updates.requestCount);
    for (const queryKey of [queryKeys.teamRequests, queryKeys.postedShifts])
      void queryClient.invalidateQueries({ queryKey, fetchStatus: 'idle' });
  }
  const profile = queryClient.getQueryData<Profile>(queryKeys.profile);
  if (profile && !hasSameAccess(profile, updates))
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile, fetchStatus: 'idle' });

  void queryClient.invalidateQueries({
    fetchStatus: 'idle',
    predicate: (query) =>
      isOfflineQuery(query) && !(hasValidData(query) && isCurrent(queryClient, query, updates)),
  });
}

/** Invalidates the queries that match `filters`, except those that polls keep current. */
export function invalidateUnpolledQueries(
  queryClient: QueryClient,
  filters: { queryKey?: QueryKey; refetchType?: 'active' | 'none' },
): void {
  void queryClient.invalidateQueries({ ...filters, predicate: (query) => !isOfflineQuery(query) });
}
