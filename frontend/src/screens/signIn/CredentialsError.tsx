import type { ReactNode } from 'react';

import { FormError } from '../../components/forms/FormError';
import { describeError, getErrorCode } from '../../formatting/errors';

const THROTTLED_MESSAGE = 'Too many wrong tries. Wait 15 minutes, then try again.';
const NOT_LINKED_MESSAGE = 'Not linked to an employer yet? Ask your manager for an invitation.';

interface CredentialsErrorProps {
  error: Error | undefined;
  hint: string;
}

/** `hint` lists the fields to check, because the API does not identify the invalid field. */
export function CredentialsError({ error, hint }: CredentialsErrorProps): ReactNode {
  if (!error) return null;
  if (getErrorCode(error) === 'invalid_credentials') {
    return <FormError title="Check your details" message={`${hint}\n${NOT_LINKED_MESSAGE}`} />;
  }
  return <FormError message={describeError(error, { throttled: THROTTLED_MESSAGE })} />;
}
