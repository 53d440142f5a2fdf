import type { ReactNode } from 'react';

import { useAvailableShifts } from '../../hooks/useAvailableShifts';
import { Segments } from './Segments';

type Segment = 'roster' | 'available';

interface RosterSegmentsProps {
  value: Segment;
  onChange: (value: Segment) => void;
}

export function RosterSegments({ value, onChange }: RosterSegmentsProps): ReactNode {
  const shiftCount = useAvailableShifts().data?.shifts.length;
  const segments: [Segment, string][] = [
    ['roster', 'My roster'],
    ['available', shiftCount ? `Available shifts (${shiftCount})` : 'Available shifts'],
  ];

  return (
    <Segments accessibilityLabel="Show" segments={segments} value={value} onChange={onChange} />
  );
}
