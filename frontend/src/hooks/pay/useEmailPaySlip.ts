import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { emailPaySlip } from '../../services/pay/emailPaySlip';
import { useProfile } from '../session/useProfile';

/** Shows no confirmation, because Android reports a cancelled e-mail as sent. */
export function useEmailPaySlip(): UseMutationResult<void, Error, PaySlip> {
  const session = useSession();
  const profile = useProfile();
  const showToast = useToast();
  return useMutation({
    mutationFn: (paySlip) => emailPaySlip(session, paySlip, profile),
    onError: () =>
      showToast({
        tone: 'error',
        message:
          'Couldn’t attach this pay slip. Check that your phone has free space, then try again.',
      }),
  });
}
