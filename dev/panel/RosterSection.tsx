import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

export const RosterSection: (props: { services: Services }) => ReactNode = () => null;
