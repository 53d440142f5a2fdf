import { isShiftUncovered } from '@shiftlark/domain/roster/cover';
import type { ShiftCover } from '@shiftlark/domain/schemas/cover';
import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';
import { type ReactNode, useState } from 'react';

import { SearchField } from '../../components/forms/SearchField';
import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Screen } from '../../components/layouts/Screen';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { ListScreen } from '../../components/lists/ListScreen';
import { ShiftFields, ShiftSummary } from '../../components/shifts/ShiftOverview';
import { joinParts } from '../../formatting/joinParts';
import { useScreenTitle } from '../../hooks/useAppNavigation';
import { useShiftCover } from '../../hooks/useCover';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { StackScreenProps } from '../../navigation/routes';
import { CandidateCard } from './CandidateCard';
import { ShiftPeople } from './ShiftPeople';

const MIN_SEARCHABLE_CANDIDATE_COUNT = 10;

function CandidateHeading({ candidates, canDecide }: ShiftCover): ReactNode {
  if (candidates.length === 0) return null;
  return (
    <>
      <SectionTitle>{`Free for this shift (${candidates.length})`}</SectionTitle>
      <Caption>
        {canDecide
          ? 'Offer it to as many as you like. The first to accept gets it.'
          : 'The office has to approve whoever takes this shift.'}
      </Caption>
    </>
  );
}

export function FindCoverScreen({ route }: StackScreenProps<'FindCover'>): ReactNode {
  const query = useShiftCover(route.params.shiftId);
  const now = useCurrentTime();
  const [search, setSearch] = useState('');
  const cover = query.data;
  const isUncovered = cover !== undefined && isShiftUncovered(cover.shift, now);
  useScreenTitle(isUncovered ? 'Find cover' : 'Shift');

  if (!cover) return <Screen query={query} />;
  const { shift, candidates } = cover;
  const people = <ShiftPeople cover={cover} fetchedAt={query.dataUpdatedAt} />;
  if (!isUncovered) {
    return (
      <Screen query={query}>
        <ShiftSummary shift={shift} />
        {people}
        <ShiftFields shift={shift} />
      </Screen>
    );
  }
  return (
    <ListScreen
      query={query}
      items={candidates.filter((candidate) => matchesStaffSearch(candidate, search))}
      getKey={(candidate) => candidate.id}
      renderItem={(candidate) => <CandidateCard cover={cover} candidate={candidate} />}
      header={
        <>
          <ShiftSummary shift={shift} captionPrefix={joinParts(shift.role, shift.location)} />
          {people}
          <CandidateHeading {...cover} />
          {(candidates.length >= MIN_SEARCHABLE_CANDIDATE_COUNT || search !== '') && (
            <SearchField label="Search staff" value={search} onChange={setSearch} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={search === '' ? 'Nobody is free' : 'Nobody by that name is free'}
          message="People with another shift, leave or an unavailable time aren’t listed. Check Team roster for someone who could change."
        />
      }
    />
  );
}
