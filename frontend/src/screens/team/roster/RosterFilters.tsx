import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/forms/ActionButton';
import { RadioRow } from '../../../components/forms/RadioRow';
import { AppDialog } from '../../../components/modals/AppDialog';
import { radius, spacing } from '../../../constants/theme';
import { useTeamRosterWindow } from '../../../hooks/useTeamRoster';
import { Segments } from '../../../components/forms/Segments';

export type RosterView = 'day' | 'week';

const ALL_LOCATIONS_LABEL = 'All locations';
const VIEW_SEGMENTS: [RosterView, string][] = [
  ['day', 'Day'],
  ['week', 'Week'],
];

interface LocationFilterProps {
  /** Undefined for all locations. */
  location: string | undefined;
  onSelectLocation: (location: string | undefined) => void;
}

function LocationFilter({ location, onSelectLocation }: LocationFilterProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const locations = useTeamRosterWindow().data?.locations ?? [];
  if (locations.length < 2 && location === undefined) return null;

  const label = location ?? ALL_LOCATIONS_LABEL;
  const closeDialog = (): void => setIsDialogOpen(false);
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
        <AppDialog
          title="Location"
          onDismiss={closeDialog}
          actions={<ActionButton mode="text" label="Cancel" onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label="Location" style={styles.options}>
            {[undefined, ...locations].map((option) => (
              <RadioRow
                key={option ?? ''}
                title={option ?? ALL_LOCATIONS_LABEL}
                isSelected={option === location}
                onSelect={() => {
                  onSelectLocation(option);
                  closeDialog();
                }}
              />
            ))}
          </View>
        </AppDialog>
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
  options: { marginHorizontal: -spacing.md },
});
