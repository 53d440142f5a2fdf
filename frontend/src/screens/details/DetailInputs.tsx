import {
  DETAIL_FIELD_NAMES,
  type DetailFieldName,
  type DetailFields,
  type DetailTexts,
} from '@shiftlark/domain/schemas/detailChange';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DETAIL_LABELS } from './detailFields';

export function DetailInputs({
  form,
}: {
  form: UseFormReturn<DetailTexts, unknown, DetailFields>;
}): ReactNode {
  /** The return key moves to the next field, and closes the keyboard on the last. */
  function getFieldProps(name: DetailFieldName): TextFieldProps<DetailTexts, DetailFields> {
    const fieldProps = {
      control: form.control,
      name,
      label: DETAIL_LABELS[name],
      autoCorrect: false,
    };
    const nextName = DETAIL_FIELD_NAMES[DETAIL_FIELD_NAMES.indexOf(name) + 1];
    if (nextName === undefined) return { ...fieldProps, returnKeyType: 'done' };
    return {
      ...fieldProps,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('firstName')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <TextField
        {...getFieldProps('lastName')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="family-name"
      />

      <SectionTitle>Contact</SectionTitle>
      <TextField
        {...getFieldProps('phone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        {...getFieldProps('email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        hint="You also use this to sign in."
      />
      <TextField
        {...getFieldProps('address')}
        multiline
        icon="home-outline"
        autoCapitalize="words"
        autoComplete="street-address"
      />

      <SectionTitle>Emergency contact</SectionTitle>
      <TextField
        {...getFieldProps('emergencyName')}
        icon="account-heart-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        {...getFieldProps('emergencyPhone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
