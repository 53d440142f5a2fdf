import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { findOpenBreakStart } from '@shiftlark/domain/hours/workPeriod';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMissedPress } from '../../hooks/useOpenWorkPeriod';
import { PromptCard } from './PromptCard';

export function MissedPressPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const { formatTime, timezone } = useBusinessTime();
  const missedPress = useMissedPress();
  const [dismissedKey, setDismissedKey] = useState<string>();
  if (!missedPress) return null;

  const { kind, workPeriod } = missedPress;
  const key = `${workPeriod.shiftOnEventId}/${kind}`;
  if (key === dismissedKey) return null;

  const isOnBreak = findOpenBreakStart(workPeriod) !== undefined;
  const { dismissLabel, ...prompt } =
    kind === 'break_off'
      ? {
          title: 'Did you forget to end your break?',
          message: `If you have finished work, enter the real times. If not, ${isOnBreak ? 'end the break now and ' : ''}correct it after you clock off.`,
          dismissLabel: isOnBreak ? 'I’m still on my break' : 'I’m still working',
        }
      : {
          title: 'Did you forget to clock off?',
          message: `You have been clocked on since ${formatTime(workPeriod.start)} on ${formatDate(toBusinessDate(workPeriod.start, timezone), 'long')}.`,
          dismissLabel: 'I’m still working',
        };

  return (
    <PromptCard tone="warning" icon="clock-alert-outline" {...prompt}>
      <ActionButton
        tone="warning"
        label="Enter the real times"
        onPress={() => navigation.navigate('Correction', { date: workPeriod.date })}
      />
      <ActionButton
        mode="text"
        tone="warning"
        label={dismissLabel}
        onPress={() => setDismissedKey(key)}
      />
    </PromptCard>
  );
}
