import { CLOCK_OFF_DELAY_MINUTES } from '@shiftlark/domain/reminders';
import type { ReminderKind, ReminderSettings } from '@shiftlark/domain/schemas/reminder';
import type { ReactNode } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { RowGroup } from '../../components/lists/RowGroup';
import { formatDuration } from '../../formatting/durations';
import { useReminderSettings, useSaveReminderSettings } from '../../hooks/useReminders';
import { DurationRow } from './DurationRow';
import { NotificationPermissionBanner } from './NotificationStatusBanner';
import { SwitchRow } from './SwitchRow';

const LEAD_MINUTE_OPTIONS = [15, 30, 60, 120, 180];
const BREAK_MINUTE_OPTIONS = [15, 20, 30, 45, 60];

function ReminderRows({ savedSettings }: { savedSettings: ReminderSettings }): ReactNode {
  const { mutate: saveSettings, isPending, variables } = useSaveReminderSettings();
  const settings = isPending ? variables : savedSettings;
  const { isEnabled } = settings;
  const saveToggle = (kind: ReminderKind, isOn: boolean): void =>
    saveSettings({ ...settings, isEnabled: { ...isEnabled, [kind]: isOn } });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="alarm"
          name="Before a shift"
          description="Unless you’ve clocked on"
          isOn={isEnabled.shift_start}
          onChange={(isOn) => saveToggle('shift_start', isOn)}
        />
        {isEnabled.shift_start && (
          <DurationRow
            title="Remind me"
            minutes={settings.leadMinutes}
            minuteOptions={LEAD_MINUTE_OPTIONS}
            formatOption={(minutes) => `${formatDuration(minutes)} before it starts`}
            onChange={(leadMinutes) => saveSettings({ ...settings, leadMinutes })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="coffee-outline"
          name="Long break"
          description="If you haven’t ended it"
          isOn={isEnabled.long_break}
          onChange={(isOn) => saveToggle('long_break', isOn)}
        />
        {isEnabled.long_break && (
          <DurationRow
            title="Remind me"
            minutes={settings.breakMinutes}
            minuteOptions={BREAK_MINUTE_OPTIONS}
            formatOption={(minutes) => `${formatDuration(minutes)} into a break`}
            onChange={(breakMinutes) => saveSettings({ ...settings, breakMinutes })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="clock-alert-outline"
          name="Still clocked on"
          description={`${formatDuration(CLOCK_OFF_DELAY_MINUTES)} after your shift ends`}
          isOn={isEnabled.clock_off}
          onChange={(isOn) => saveToggle('clock_off', isOn)}
        />
      </RowGroup>
      <Caption>
        Reminders are set on this phone, so they work with no signal. Battery saving can delay them,
        so don’t rely on one to wake you.
      </Caption>
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const query = useReminderSettings();
  return (
    <Screen>
      <NotificationPermissionBanner />
      <QueryStatus query={query} />
      {query.data && <ReminderRows savedSettings={query.data} />}
    </Screen>
  );
}
