import { formatFullName } from '@shiftlark/domain/personName';
import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Avatar } from '../../components/layouts/Avatar';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { StatusChip } from '../../components/layouts/StatusChip';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { formatDuration } from '../../formatting/durations';
import {
  describeStaffLocations,
  describeStaffMember,
  getAccountStatus,
} from '../../formatting/staff';
import { useStaffMember } from '../../hooks/useStaff';
import type { StackScreenProps } from '../../navigation/routes';
import { AppAccessCard } from './AppAccessCard';
import { EmergencyContactRow, PhoneRow } from './ContactRows';
import { RestoreAccessCard, SignOutCard, SuspendCard } from './EndAccessCards';

function IdentityCard({ member }: { member: StaffMember }): ReactNode {
  const accountStatus = getAccountStatus(member, useBusinessTime().today);
  const breakLength = member.defaultBreakMinutes
    ? formatDuration(member.defaultBreakMinutes)
    : 'No';
  return (
    <Card style={styles.identity}>
      <Avatar person={member} size={56} />
      <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.6} style={styles.name}>
        {formatFullName(member)}
      </Text>
      <Caption
        isCentered
      >{`${describeStaffMember(member)} · ${breakLength} default break`}</Caption>
      {describeStaffLocations(member).map((line) => (
        <Caption key={line} isCentered>
          {line}
        </Caption>
      ))}
      {accountStatus && <StatusChip {...accountStatus} />}
    </Card>
  );
}

function AccessCards({
  member,
  isOwnRecord,
}: {
  member: StaffMember;
  isOwnRecord: boolean;
}): ReactNode {
  const isManager = member.role === 'manager';
  if (member.isSuspended && !isManager) return <RestoreAccessCard member={member} />;
  return (
    <>
      <AppAccessCard member={member} />
      {member.activatedAt && !member.isSuspended && !isOwnRecord && <SignOutCard member={member} />}
      {!isManager && <SuspendCard member={member} />}
    </>
  );
}

export function StaffMemberScreen({
  navigation,
  route,
}: StackScreenProps<'StaffMember'>): ReactNode {
  const { employeeId } = route.params;
  const isOwnRecord = employeeId === useSession().employeeId;
  const memberQuery = useStaffMember(employeeId);
  const member = memberQuery.data;

  return (
    <Screen>
      <QueryStatus query={memberQuery} skeletonCardCount={3} />
      {member && (
        <>
          <IdentityCard member={member} />
          <RowGroup>
            {!isOwnRecord && <PhoneRow member={member} />}
            {!isOwnRecord && (
              <DetailRow
                icon="message-outline"
                title="Send a message"
                onPress={() =>
                  navigation.navigate(
                    'MessageThread',
                    { threadEmployeeId: employeeId },
                    { pop: true },
                  )
                }
              />
            )}
            <DetailRow
              icon="clipboard-text-clock-outline"
              title="View timesheets"
              onPress={() => navigation.navigate('EmployeeTimesheets', { employeeId })}
            />
          </RowGroup>
          <RowGroup title="Emergency contact">
            <EmergencyContactRow member={member} />
          </RowGroup>
          <SectionTitle>App access</SectionTitle>
          <AccessCards member={member} isOwnRecord={isOwnRecord} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%', textAlign: 'center' },
});
