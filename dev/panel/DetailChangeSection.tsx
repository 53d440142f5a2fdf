import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

export const DetailChangeSection: (props: { services: Services }) => ReactNode = () => null;
