import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { useIssueActivationCode } from '../../hooks/useStaff';
import { ActivationCodeCard } from './ActivationCodeCard';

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
