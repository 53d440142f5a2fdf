import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { PickerField } from '../../../components/forms/PickerField';
import { RadioRow } from '../../../components/forms/RadioRow';
import { Segments } from '../../../components/forms/Segments';
import { RowGroup } from '../../../components/lists/RowGroup';
import { type AudienceFields, useRecipientLocations } from './useAudience';

const KIND_SEGMENTS: [AudienceFields['kind'], string][] = [
  ['location', 'Location'],
  ['date', 'Day'],
  ['selection', 'People'],
];

export function AudienceInputs({ control }: { control: Control<AudienceFields> }): ReactNode {
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: locationField } = useController({ control, name: 'location' });
  const locations = useRecipientLocations();

  return (
    <>
      <Segments
        accessibilityLabel="Send by"
        segments={KIND_SEGMENTS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {kindField.value === 'date' && (
        <PickerField control={control} name="date" mode="date" label="Everyone rostered on" />
      )}
      {kindField.value === 'location' && locations.length > 0 && (
        <View role="radiogroup" aria-label="Locations">
          <RowGroup>
            {locations.map((location) => (
              <RadioRow
                key={location}
                title={location}
                isSelected={location === locationField.value}
                onSelect={() => locationField.onChange(location)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}
