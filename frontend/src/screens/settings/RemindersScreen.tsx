import { CLOCK_OFF_DELAY_MINUTES } from '@shiftlark/domain/reminders';
import type { ReminderKind, ReminderSettings } from '@shiftlark/domain/schemas/reminder';
import { type ReactNode, useEffect, useState } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { Caption } from '../../components/layouts/Caption';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ChoiceDialog } from '../../components/modals/ChoiceDialog';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { formatDuration } from '../../formatting/durations';
import { useReminderSettings, useSaveReminderSettings } from '../../hooks/useReminders';
import { NotificationPermissionBanner } from './NotificationStatusBanner';

const LEAD_MINUTE_OPTIONS = [15, 30, 60, 120, 180];
const BREAK_MINUTE_OPTIONS = [15, 20, 30, 45, 60];

interface DurationRowProps {
  title: string;
  minutes: number;
  minuteOptions: number[];
  formatOption: (minutes: number) => string;
  onChange: (minutes: number) => void;
}

/** A row that shows one of `minuteOptions`, and opens a dialog to choose another. */
function DurationRow(props: DurationRowProps): ReactNode {
  const { title, minutes, minuteOptions, formatOption, onChange } = props;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <DetailRow
        icon="clock-outline"
        title={title}
        subtitle={formatOption(minutes)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={title}
          options={minuteOptions}
          formatOption={formatOption}
          value={minutes}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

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

/** Opens the exact alarm setting, and reschedules the reminders on each return to the app. */
function ExactAlarmRow(): ReactNode {
  const { reminderScheduler, services } = useSession();

  useEffect(
    () =>
      services.isForeground.subscribe((isForeground) => {
        if (isForeground) void reminderScheduler.rescheduleAll();
      }),
    [reminderScheduler, services],
  );

  return (
    <RowGroup>
      <DetailRow
        icon="cog-outline"
        title="Get reminders on time"
        subtitle="They can be an hour late unless Shiftlark is allowed under Alarms & reminders."
        onPress={services.notificationDisplay.openExactAlarmSettings}
      />
    </RowGroup>
  );
}

export function RemindersScreen(): ReactNode {
  const { notificationDisplay } = useServices();
  const query = useReminderSettings();
  return (
    <Screen>
      <NotificationPermissionBanner />
      {notificationDisplay.needsExactAlarmAccess() && <ExactAlarmRow />}
      <QueryStatus query={query} />
      {query.data && <ReminderRows savedSettings={query.data} />}
    </Screen>
  );
}
