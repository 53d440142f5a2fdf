import type { PostShiftForm } from '@shiftlark/domain/schemas/postedShift';
import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { useLocations, useManagedLocations } from '../../../hooks/useLocations';

/** Offers the known locations, because a misspelled one would hide the shift from its staff. */
export function LocationField({
  control,
}: {
  control: Control<PostShiftForm, unknown, ShiftDetails>;
}): ReactNode {
  const managedLocations = useManagedLocations();
  const { data: staffLocations = [] } = useLocations();
  const isLocationManager = managedLocations.length > 0;
  const locations = isLocationManager
    ? uniq(managedLocations)
    : staffLocations.map(({ location }) => location);

  return (
    <>
      {locations.length > 0 && <SectionTitle>Location</SectionTitle>}
      <ChoiceField
        control={control}
        name="location"
        label="Location"
        icon="map-marker-outline"
        autoCapitalize="words"
        hint={locations.length > 0 ? 'Only staff with no location will see this shift' : undefined}
        groupLabel="Locations"
        choices={locations.map((title) => ({ title }))}
        otherChoiceTitle={isLocationManager ? undefined : 'Another location'}
      />
    </>
  );
}
