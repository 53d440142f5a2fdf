import { formatPhoneNumber } from '@shiftlark/domain/phoneNumber';
import type { StaffDetails } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';

import { DetailRow } from '../../components/lists/DetailRow';
import type { IconName } from '../../constants/icons';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useProfile } from '../../hooks/useProfile';

const MISSING_DETAIL_HINT = 'They can add one under My details';

function CallRow({
  icon,
  name,
  phone,
}: {
  icon: IconName;
  name: string;
  phone: string;
}): ReactNode {
  const { countryCode } = useProfile().business;
  const startCall = usePhoneCall();
  return (
    <DetailRow
      icon={icon}
      title={`Call ${name}`}
      subtitle={formatPhoneNumber(phone, countryCode)}
      onPress={() => startCall(phone)}
    />
  );
}

export function PhoneRow({ member: { firstName, phone } }: { member: StaffDetails }): ReactNode {
  const icon = 'phone-outline';
  if (phone) return <CallRow icon={icon} name={firstName} phone={phone} />;
  return <DetailRow icon={icon} title="No phone number" subtitle={MISSING_DETAIL_HINT} />;
}

export function EmergencyContactRow({ member }: { member: StaffDetails }): ReactNode {
  const { emergencyName: name, emergencyPhone: phone } = member;
  const icon = 'account-heart-outline';
  if (phone) return <CallRow icon={icon} name={name || 'their contact'} phone={phone} />;
  if (name) return <DetailRow icon={icon} title={name} subtitle="No phone number" />;
  return <DetailRow icon={icon} title="None given" subtitle={MISSING_DETAIL_HINT} />;
}
