import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@shiftlark/domain/schemas/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { describeError, getErrorCode } from '../../formatting/errors';
import { useChangePassword } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function ChangePasswordScreen(): ReactNode {
  const passwordChange = useChangePassword();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const closeForm = useDiscardConfirmation(formState.isDirty);

  // The form applies the API's schema, so the API can only find the current password invalid.
  function handleError(error: Error): void {
    if (getErrorCode(error) === 'invalid_input')
      setError('currentPassword', { message: 'That isn’t your current password' });
    else setError('root', { message: describeError(error) });
  }

  const submitForm = handleSubmit((input) => {
    if (!passwordChange.isPending)
      passwordChange.mutate(input, { onSuccess: closeForm, onError: handleError });
  });

  return (
    <FormScreen>
      <Banner
        tone="neutral"
        icon="information-outline"
        message="You stay signed in here. Any other phone is signed out."
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <FormError message={formState.errors.root?.message} />
      <ActionButton
        label="Save password"
        isLoading={passwordChange.isPending}
        onPress={submitForm}
      />
      <Caption isCentered>
        Forgot it? Ask your manager or payroll for a new activation code.
      </Caption>
    </FormScreen>
  );
}
