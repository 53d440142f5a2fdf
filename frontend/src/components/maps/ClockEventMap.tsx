import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { ReactNode } from 'react';

export const ClockEventMap: (props: { clockEvents: ClockEvent[] }) => ReactNode = () => null;
