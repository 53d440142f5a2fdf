import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

export const PaySection: (props: { services: Services }) => ReactNode = () => null;
