import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Segments } from '../../../components/forms/Segments';
import { ChoiceDialog } from '../../../components/modals/ChoiceDialog';
import { radius, spacing } from '../../../constants/theme';
import { useTeamRosterWindow } from '../../../hooks/useTeamRoster';

export type RosterView = 'day' | 'week';

const VIEW_SEGMENTS: [RosterView, string][] = [
  ['day', 'Day'],
  ['week', 'Week'],
];

interface LocationFilterProps {
  /** Undefined for all locations. */
  location: string | undefined;
  onSelectLocation: (location: string | undefined) => void;
}

function formatLocation(location: string | undefined): string {
  return location ?? 'All locations';
}

function LocationFilter({ location, onSelectLocation }: LocationFilterProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const locations = useTeamRosterWindow().data?.locations ?? [];
  if (locations.length < 2 && location === undefined) return null;

  const label = formatLocation(location);
  return (
    <>
      <ActionButton
        mode={location === undefined ? 'outlined' : 'tonal'}
        icon="map-marker-outline"
        label={label}
        accessibilityLabel={`Location: ${label}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.locationButton}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title="Location"
          options={[undefined, ...locations]}
          formatOption={formatLocation}
          value={location}
          onChange={onSelectLocation}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface RosterFiltersProps extends LocationFilterProps {
  view: RosterView;
  onSelectView: (view: RosterView) => void;
}

export function RosterFilters({
  view,
  onSelectView,
  ...locationProps
}: RosterFiltersProps): ReactNode {
  return (
    <View style={styles.filters}>
      <View style={styles.segments}>
        <Segments
          accessibilityLabel="Show"
          segments={VIEW_SEGMENTS}
          value={view}
          onChange={onSelectView}
        />
      </View>
      <LocationFilter {...locationProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  segments: { flexGrow: 1 },
  locationButton: { flexGrow: 1, paddingHorizontal: spacing.sm, borderRadius: radius.sheet },
});
