import { LATE_THRESHOLD_MINUTES } from '@shiftlark/domain/schemas/team';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { RowGroup } from '../../components/lists/RowGroup';
import {
  useLateNotificationSetting,
  useToggleLateNotifications,
} from '../../hooks/useNotifications';

export function LateNotificationToggle(): ReactNode {
  const settingQuery = useLateNotificationSetting();
  const toggle = useToggleLateNotifications();
  const setting = settingQuery.data;
  return (
    <>
      <SectionTitle>Your team</SectionTitle>
      <QueryStatus query={settingQuery} skeletonCardCount={1} isCompact />
      {setting && (
        <RowGroup>
          <SwitchRow
            icon="clock-alert-outline"
            name="Late starts"
            description={`Notify me when someone is ${LATE_THRESHOLD_MINUTES}\u00A0minutes late. A phone with no signal reports later.`}
            isOn={toggle.isPending ? toggle.variables : setting.isEnabled}
            onChange={toggle.mutate}
          />
        </RowGroup>
      )}
    </>
  );
}
