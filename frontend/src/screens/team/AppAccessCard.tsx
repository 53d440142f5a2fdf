import { buildActivationLink } from '@shiftlark/domain/activationLink';
import type { ActivationCode } from '@shiftlark/domain/schemas/auth';
import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { SplitRow } from '../../components/layouts/SplitRow';
import { radius, spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useProfile } from '../../hooks/useProfile';
import { useIssueActivationCode } from '../../hooks/useStaff';

const ACTIVATION_BUTTON_NAME = '“First time, or forgot your password?”';

/** Everything that the employee types to set their password, to read out or to share. */
function ActivationCodeCard({
  member,
  activationCode,
  expiresAt,
}: ActivationCode & { member: StaffMember }): ReactNode {
  const { colors } = useAppTheme();
  const { apiUrl, device } = useServices();
  const { business } = useProfile();
  const { formatDateTime } = useBusinessTime();
  const showToast = useToast();
  const details = [
    { label: 'Business code', value: business.code },
    { label: 'Employee number', value: member.externalId },
    { label: 'Expires', value: formatDateTime(expiresAt) },
  ];

  async function shareCode(): Promise<void> {
    const linkFields = { businessCode: business.code, username: member.externalId, activationCode };
    const message = [
      `Hi ${member.firstName}, get Shiftlark from the App Store or Google Play. Then open this link to set your password for ${business.name}:`,
      buildActivationLink(apiUrl, linkFields),
      `Or enter these in the app, under ${ACTIVATION_BUTTON_NAME}`,
      `Activation code: ${activationCode}`,
      ...details.map(({ label, value }) => `${label}: ${value}`),
    ].join('\n');
    await device
      .shareText(message)
      .catch(() =>
        showToast({ tone: 'error', message: 'Couldn’t share the code. Read it out instead.' }),
      );
  }

  return (
    <Card>
      <View
        aria-live="polite"
        style={[styles.codePanel, { backgroundColor: colors.primaryContainer }]}
      >
        <Text variant="bodySmall">Activation code</Text>
        <Text selectable variant="headlineSmall" maxFontSizeMultiplier={1.5} style={styles.code}>
          {activationCode}
        </Text>
      </View>
      {details.map(({ label, value }) => (
        <SplitRow key={label}>
          <Text variant="bodyMedium">{label}</Text>
          <Text selectable variant="titleSmall">
            {value}
          </Text>
        </SplitRow>
      ))}
      <ActionButton icon="share-variant-outline" label="Share" onPress={shareCode} />
      <Caption isCentered>
        {`${member.firstName} enters these under ${ACTIVATION_BUTTON_NAME} The code works once, and won’t be shown again after you leave this screen.`}
      </Caption>
    </Card>
  );
}

export function AppAccessCard({ member }: { member: StaffMember }): ReactNode {
  const { data: issuedCode, errorMessage, isPending, mutate } = useIssueActivationCode(member.id);

  if (member.role === 'manager') {
    return (
      <Banner
        tone="neutral"
        icon="shield-lock-outline"
        message="A manager’s activation code comes from whoever runs the payroll computer."
      />
    );
  }
  if (issuedCode) return <ActivationCodeCard member={member} {...issuedCode} />;

  return (
    <Card>
      <Text variant="bodyMedium">
        {member.activatedAt === null
          ? `${member.firstName} needs an activation code to choose a password and sign in.`
          : `If ${member.firstName} has forgotten their password, a code lets them choose a new one.`}
      </Text>
      <FormError message={errorMessage} />
      <ActionButton
        icon="key-outline"
        label="Issue activation code"
        isLoading={isPending}
        onPress={mutate}
      />
      <Caption isCentered>A new code replaces any earlier one.</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  codePanel: { alignItems: 'center', paddingVertical: spacing.md, borderRadius: radius.card },
  code: { letterSpacing: 1, textAlign: 'center' },
});
