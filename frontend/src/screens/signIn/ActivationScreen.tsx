import { zodResolver } from '@hookform/resolvers/zod';
import { formatFullName } from '@shiftlark/domain/personName';
import { activationSchema, MIN_PASSWORD_LENGTH } from '@shiftlark/domain/schemas/auth';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { useSessionManager } from '../../hooks/useAccount';
import { useRecordId } from '../../hooks/useAppMutation';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { BUSINESS_CODE_FIELD, USERNAME_FIELD } from './accountFields';
import { CredentialsError } from './CredentialsError';
import { SignInLayout } from './SignInLayout';

/** An activation link opens this screen over a session too. That ends only if activation succeeds. */
export function ActivationScreen({
  navigation,
  route,
}: SignedOutScreenProps<'Activation'>): ReactNode {
  const sessionManager = useSessionManager();
  const signedInProfile = sessionManager.getSession()?.initialProfile;
  const requestId = useRecordId();
  const [submitError, setSubmitError] = useState<Error>();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(activationSchema),
    defaultValues: { activationCode: '', ...route.params, password: '' },
  });
  const submitForm = handleSubmit((input) =>
    sessionManager.activateAccount({ ...input, requestId }).catch(setSubmitError),
  );

  return (
    <SignInLayout title="Set your password">
      <Caption isCentered>
        {route.params.activationCode
          ? 'These details are from your invitation. Choose a password to finish.'
          : 'Ask your manager or payroll for an activation code. It works once, within 7 days.'}
      </Caption>
      {signedInProfile && (
        <Banner
          tone="warning"
          icon="account-switch-outline"
          title={`${formatFullName(signedInProfile)} is signed in`}
          message="Saving switches this phone to the account below."
        />
      )}
      <TextField
        {...BUSINESS_CODE_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('username')}
      />
      <TextField
        {...USERNAME_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('activationCode')}
      />
      <TextField
        control={control}
        name="activationCode"
        label="Activation code"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <CredentialsError
        error={submitError}
        hint="Check the business code, your e-mail or employee number, and the activation code. If it was used or has expired, ask for a new one."
      />
      <ActionButton
        label="Save and sign in"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <ActionButton
        mode="text"
        label={signedInProfile ? 'Cancel' : 'Back to sign in'}
        onPress={() => navigation.goBack()}
      />
    </SignInLayout>
  );
}
