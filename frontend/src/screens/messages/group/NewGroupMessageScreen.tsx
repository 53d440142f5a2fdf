import { formatNames } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '../../../components/layouts/Banner';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useGroupMessageDraft, useRecipientCandidates } from '../../../hooks/useGroupMessages';
import type { StackScreenProps } from '../../../navigation/routes';
import { ComposeBox } from '../ComposeBox';
import { ComposeLayout } from '../ComposeLayout';
import { describeAudience, formatPeopleCount } from './groupLabels';

/** This screen and `ChooseRecipients`. */
const FORM_SCREEN_COUNT = 2;

export function NewGroupMessageScreen({
  navigation,
  route,
}: StackScreenProps<'NewGroupMessage'>): ReactNode {
  const { audience } = route.params;
  const { today } = useBusinessTime();
  const { text, setText, sendMutation } = useGroupMessageDraft();

  // A rejected send refetches the candidates, which drops whoever is no longer one.
  const selectedIds = new Set(route.params.recipientIds);
  const recipients = useRecipientCandidates().data?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const unactivatedRecipients = recipients.filter((recipient) => !recipient.isActivated);

  function sendMessage(): void {
    sendMutation.mutate(
      { audience, recipientIds: recipients.map(({ id }) => id) },
      { onSuccess: () => navigation.pop(FORM_SCREEN_COUNT) },
    );
  }

  return (
    <ComposeLayout>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card>
          <Text role="heading" variant="titleMedium">
            {`To ${formatPeopleCount(recipients.length)} · ${describeAudience(audience, today)}`}
          </Text>
          <Caption>{formatNames(recipients)}</Caption>
        </Card>
        {unactivatedRecipients.length > 0 && (
          <Banner
            tone="warning"
            icon="account-off-outline"
            message={`${formatNames(unactivatedRecipients)} won’t see this until they set up the app.`}
          />
        )}
        <Banner
          tone="neutral"
          icon="lock-outline"
          message="Each person gets their own copy, and can’t see who else got it or their replies."
        />
      </ScrollView>
      <ComposeBox
        autoFocus
        text={text}
        onChangeText={setText}
        sendLabel={`Send to ${formatPeopleCount(recipients.length)}`}
        errorMessage={sendMutation.errorMessage}
        isDisabled={recipients.length === 0}
        isSending={sendMutation.isPending}
        onSend={sendMessage}
      />
    </ComposeLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
