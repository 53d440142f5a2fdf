import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { DETAIL_FIELD_NAMES, type DetailChange } from '@shiftlark/domain/schemas/detailChange';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { ValueChange } from '../../components/lists/ValueChange';
import { EMPTY_VALUE_TEXT } from '../../components/lists/ValueRow';
import { type Tone, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChangeDismissal, useWithdrawDetailChange } from '../../hooks/useDetailChanges';
import { useProfile } from '../../hooks/useProfile';
import { DETAIL_LABELS, formatDetailFields } from './detailFields';

/** How long a decision stays on screen, unless a newer change replaces it. */
const DECISION_DISPLAY_DAYS = { accepted: 7, rejected: 60 };

const WITHDRAWAL_CONFIRMATION = {
  icon: 'pencil-outline',
  title: 'Withdraw this change?',
  message: 'Your details stay as they are, and you can edit them again.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep change',
} as const;

interface ChangeCardProps {
  change: DetailChange;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

function ChangeCard({ change, tone, title, message, children }: ChangeCardProps): ReactNode {
  const { tones } = useAppTheme();
  const { business } = useProfile();
  const oldTexts = formatDetailFields(change.previousFields, business);
  const newTexts = formatDetailFields(change.fields, business);
  return (
    <Card tone={tone}>
      <View>
        <Text role="heading" variant="titleMedium" style={{ color: tones[tone].main }}>
          {title}
        </Text>
        <Text variant="bodyMedium">{message}</Text>
      </View>
      {DETAIL_FIELD_NAMES.filter((name) => name in change.fields).map((name) =>
        change.status === 'rejected' ? (
          <View key={name} accessible>
            <Caption>{DETAIL_LABELS[name]}</Caption>
            <Text variant="bodyMedium">
              {newTexts[name] ? `You asked for ${newTexts[name]}` : 'You asked to remove it'}
            </Text>
          </View>
        ) : (
          <ValueChange
            key={name}
            label={DETAIL_LABELS[name]}
            before={oldTexts[name] || EMPTY_VALUE_TEXT}
            after={newTexts[name] || EMPTY_VALUE_TEXT}
          />
        ),
      )}
      {children}
    </Card>
  );
}

export function DetailChangeStatus({ change }: { change: DetailChange }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDateTime, timezone, today } = useBusinessTime();
  const withdrawal = useWithdrawDetailChange(change.id);
  const { isDismissed, dismissChange } = useChangeDismissal(change.id);
  const { status, reason, fields, createdAt, decidedAt } = change;

  if (status === 'withdrawn') return null;
  if (status === 'pending' || decidedAt === null) {
    return (
      <ChangeCard
        change={change}
        tone="warning"
        title="Change pending"
        message="Waiting for your employer to accept it. To edit again before then, withdraw it."
      >
        <Caption>Sent: {formatDateTime(createdAt)}</Caption>
        <ConfirmButton
          mode="outlined"
          tone="warning"
          label="Withdraw change"
          isLoading={withdrawal.isPending}
          confirmation={WITHDRAWAL_CONFIRMATION}
          onPress={withdrawal.mutate}
        />
      </ChangeCard>
    );
  }

  const lastDisplayDate = addCalendarDays(
    toBusinessDate(decidedAt, timezone),
    DECISION_DISPLAY_DAYS[status],
  );
  if (isDismissed || today > lastDisplayDate) return null;

  if (status === 'accepted') {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title="Change accepted"
        message={formatDateTime(decidedAt)}
      />
    );
  }
  return (
    <ChangeCard
      change={change}
      tone="error"
      title="Change not accepted"
      message={reason ?? 'Your employer gave no reason.'}
    >
      <ActionButton
        mode="outlined"
        tone="error"
        label="Edit and send again"
        onPress={() => navigation.navigate('EditDetails', { rejectedFields: fields })}
      />
      <ActionButton mode="text" tone="error" label="Dismiss" onPress={dismissChange} />
    </ChangeCard>
  );
}
