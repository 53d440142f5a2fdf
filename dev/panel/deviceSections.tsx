import type { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type { ReactNode } from 'react';

import type { FakeLocation } from '../fakes/FakeLocation';
import { FAKE_POSITIONS } from '../fakes/fakePositions';
import { SwitchSection } from './SwitchSection';

export function NetworkSection({ isOnline }: { isOnline: ObservableValue<boolean> }): ReactNode {
  return (
    <SwitchSection
      title="Network"
      observable={isOnline}
      valuesByLabel={{ Connected: true, 'Airplane mode': false }}
    />
  );
}

export function LocationSection({ location }: { location: FakeLocation }): ReactNode {
  return (
    <>
      <SwitchSection
        title="Location permission"
        observable={location.permission}
        valuesByLabel={{
          'Not asked': 'undetermined',
          Allowed: 'precise',
          Approximate: 'approximate',
          Denied: 'denied',
        }}
      />
      <SwitchSection
        title="GPS"
        observable={location.hasSignal}
        valuesByLabel={{ 'Has a fix': true, 'No fix': false }}
      />
      <SwitchSection
        title="Position"
        observable={location.position}
        valuesByLabel={FAKE_POSITIONS}
      />
    </>
  );
}
