import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';

export function ShiftFields({
  shift: { role, location, notes },
}: {
  shift: ShiftDetails;
}): ReactNode {
  return (
    <RowGroup>
      {role !== '' && <DetailRow icon="badge-account-outline" title={role} subtitle="Role" />}
      {location !== '' && (
        <DetailRow icon="map-marker-outline" title={location} subtitle="Location" />
      )}
      {notes !== '' && (
        <DetailRow
          icon="note-text-outline"
          title={
            <Text selectable variant="bodyMedium">
              {notes}
            </Text>
          }
          subtitle="Notes"
        />
      )}
    </RowGroup>
  );
}
