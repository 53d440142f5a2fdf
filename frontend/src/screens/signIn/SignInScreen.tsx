import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@shiftlark/domain/schemas/auth';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/layouts/Banner';
import { useSessionManager } from '../../hooks/useAccount';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { BUSINESS_CODE_FIELD, USERNAME_FIELD } from './accountFields';
import { CredentialsError } from './CredentialsError';
import { SignInLayout } from './SignInLayout';

export function SignInScreen({ navigation, route }: SignedOutScreenProps<'SignIn'>): ReactNode {
  const { businessCode, wasRevoked } = route.params;
  const sessionManager = useSessionManager();
  const [submitError, setSubmitError] = useState<Error>();
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { businessCode, username: '', password: '' },
  });
  const submitForm = handleSubmit((input) => sessionManager.signIn(input).catch(setSubmitError));

  function openActivation(): void {
    const { password, ...accountName } = getValues();
    navigation.navigate('Activation', accountName);
  }

  return (
    <SignInLayout title="Sign in">
      {wasRevoked && (
        <Banner
          tone="warning"
          icon="lock-clock"
          title="You were signed out"
          message="Any clock times on this phone are safe. Sign in again to send them."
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
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <CredentialsError
        error={submitError}
        hint="Check the business code, your e-mail or employee number, and your password."
      />
      <ActionButton label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      <ActionButton
        mode="text"
        label="First time, or forgot your password?"
        onPress={openActivation}
      />
    </SignInLayout>
  );
}
