import type { ReactNode } from 'react';

import { useAppTheme } from '../../constants/theme';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { IconAction } from './IconAction';

interface CallButtonProps {
  /** Completes the accessible name "Call …". */
  name: string;
  /** In E.164 format. */
  phone: string | null;
}

/** Renders nothing if `phone` is null. */
export function CallButton({ name, phone }: CallButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const startCall = usePhoneCall();
  if (!phone) return null;

  return (
    <IconAction
      icon="phone-outline"
      label={`Call ${name}`}
      color={colors.primary}
      onPress={() => startCall(phone)}
    />
  );
}
