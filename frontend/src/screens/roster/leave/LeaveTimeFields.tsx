import type { LeaveRequestFields, LeaveRequestForm } from '@shiftlark/domain/schemas/leaveRequest';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { FieldRow } from '../../../components/forms/FieldRow';
import { PickerField } from '../../../components/forms/PickerField';
import { Segments } from '../../../components/forms/Segments';
import { Caption } from '../../../components/layouts/Caption';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { joinParts } from '../../../formatting/joinParts';

const EXTENT_SEGMENTS: [LeaveRequestForm['extent'], string][] = [
  ['allDay', 'All day'],
  ['partDay', 'Part of the day'],
];

export function LeaveTimeFields({
  control,
}: {
  control: Control<LeaveRequestForm, unknown, LeaveRequestFields>;
}): ReactNode {
  const { timezoneNotice } = useBusinessTime();
  const {
    field: { value: extent, onChange },
  } = useController({ control, name: 'extent' });
  const [start, end, startTime, endTime] = useWatch({
    control,
    name: ['start', 'end', 'startTime', 'endTime'],
  });
  const timesNotice = joinParts(
    start < end && 'These times apply to each day',
    endTime < startTime && 'Ends the next day',
    timezoneNotice,
  );

  return (
    <>
      <Segments
        accessibilityLabel="How much of the day"
        segments={EXTENT_SEGMENTS}
        value={extent}
        onChange={onChange}
      />
      {extent === 'partDay' && (
        <>
          <FieldRow>
            <PickerField control={control} name="startTime" mode="time" label="From" />
            <PickerField control={control} name="endTime" mode="time" label="Until" />
          </FieldRow>
          {timesNotice !== '' && <Caption>{timesNotice}</Caption>}
        </>
      )}
    </>
  );
}
