import { includesLocation, toLocationKey } from '@shiftlark/domain/location';
import type { EmployeeName } from '@shiftlark/domain/schemas/employee';
import type { Audience, RecipientCandidate } from '@shiftlark/domain/schemas/groupMessage';
import type { UseQueryResult } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { useRecipientCandidates, useRosteredStaff } from '../../../hooks/useGroupMessages';

export interface AudienceFields {
  kind: Audience['kind'];
  /** Empty until the manager chooses one. */
  location: string;
  date: string;
}

interface ResolvedAudience {
  audience: Audience;
  /** The query whose loading or error state applies to `members`. */
  query: UseQueryResult;
  /** Undefined until downloaded. */
  members: RecipientCandidate[] | undefined;
  /** Rostered at the manager's locations, but outside the manager's scope. */
  unreachableStaff?: EmployeeName[];
}

/** The locations that have at least one recipient. */
export function useRecipientLocations(): string[] {
  const { data: candidates = [] } = useRecipientCandidates();
  const locations = candidates.flatMap((candidate) => candidate.locations);
  return uniqBy(locations, toLocationKey).sort((left, right) => left.localeCompare(right));
}

export function useAudience({ kind, location, date }: AudienceFields): ResolvedAudience {
  const query = useRecipientCandidates();
  const rosteredQuery = useRosteredStaff(kind === 'date' ? date : undefined);
  const candidates = query.data;
  const rosteredStaff = rosteredQuery.data;

  if (kind === 'selection') return { audience: { kind }, query, members: candidates };
  if (kind === 'location') {
    const members = candidates?.filter(({ locations }) => includesLocation(locations, location));
    return { audience: { kind, location }, query, members };
  }

  const audience = { kind, date };
  if (!candidates) return { audience, query, members: undefined };
  return {
    audience,
    query: rosteredQuery,
    members: rosteredStaff && intersectionBy(candidates, rosteredStaff, ({ id }) => id),
    unreachableStaff: rosteredStaff && differenceBy(rosteredStaff, candidates, ({ id }) => id),
  };
}
