import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { Card } from '../../components/layouts/Card';
import { useSetSuspension, useSignOutStaffMember } from '../../hooks/useStaff';

export function SignOutCard({ member }: { member: StaffMember }): ReactNode {
  const { mutate, isPending } = useSignOutStaffMember(member);
  return (
    <Card>
      <Text variant="bodyMedium">
        {`If ${member.firstName} has lost a phone, sign them out so that nobody else can use it.`}
      </Text>
      <ConfirmButton
        mode="outlined"
        icon="logout"
        label="Sign out everywhere"
        isLoading={isPending}
        onPress={mutate}
        confirmation={{
          icon: 'logout',
          title: 'Sign out everywhere?',
          message: `${member.firstName} is signed out on every phone, and their calendar link stops working. They can sign in again with their password.`,
          confirmLabel: 'Sign them out',
          cancelLabel: 'Cancel',
        }}
      />
    </Card>
  );
}

export function SuspendCard({ member }: { member: StaffMember }): ReactNode {
  const { mutate, isPending } = useSetSuspension(member, true);
  return (
    <Card>
      <Text variant="bodyMedium">
        {`Suspending keeps ${member.firstName} out of Shiftlark. Their hours and pay slips are kept.`}
      </Text>
      <ConfirmButton
        mode="outlined"
        tone="error"
        icon="account-off-outline"
        label="Suspend access"
        isLoading={isPending}
        onPress={mutate}
        confirmation={{
          icon: 'account-off-outline',
          title: 'Suspend access?',
          message: `${member.firstName} is signed out now, and can’t sign in or clock on until their access is restored.`,
          confirmLabel: 'Suspend',
          cancelLabel: 'Cancel',
        }}
      />
    </Card>
  );
}

export function RestoreAccessCard({ member }: { member: StaffMember }): ReactNode {
  const { mutate, isPending } = useSetSuspension(member, false);
  return (
    <Card>
      <Text variant="bodyMedium">
        {`${member.firstName} can’t sign in or clock on. Any clock times still on their phone arrive when they sign in again.`}
      </Text>
      <ConfirmButton
        icon="undo"
        label="Restore access"
        isLoading={isPending}
        onPress={mutate}
        confirmation={{
          icon: 'account-outline',
          title: 'Restore access?',
          message: `${member.firstName} can then sign in and clock on again.`,
          confirmLabel: 'Restore',
          cancelLabel: 'Cancel',
        }}
      />
    </Card>
  );
}
