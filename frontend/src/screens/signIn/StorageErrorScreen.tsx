import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { Caption } from '../../components/layouts/Caption';
import { useSessionManager } from '../../hooks/useAccount';
import { SignInLayout } from './SignInLayout';

/** A failed read of secure storage is not a sign-out: the token is still there. */
export function StorageErrorScreen(): ReactNode {
  const sessionManager = useSessionManager();
  return (
    <SignInLayout title="Couldn’t open your account">
      <Caption isCentered>
        This phone did not let Shiftlark read your sign-in. Your clock times are safe.
      </Caption>
      <ActionButton label="Try again" onPress={() => sessionManager.restoreSession()} />
      <ActionButton
        mode="outlined"
        label="Sign in again"
        onPress={() => sessionManager.discardUnreadableSession()}
      />
      <Caption isCentered>Signing in again needs signal and your password.</Caption>
    </SignInLayout>
  );
}
