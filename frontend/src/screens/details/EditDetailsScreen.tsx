import { zodResolver } from '@hookform/resolvers/zod';
import { findDetailDifference } from '@shiftlark/domain/detailDifference';
import { createDetailTextsSchema } from '@shiftlark/domain/schemas/detailChange';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { FormScreen } from '../../components/forms/FormScreen';
import { Caption } from '../../components/layouts/Caption';
import { useToast } from '../../contexts/ToastContext';
import { describeError } from '../../formatting/errors';
import { useDetailChangeRequest } from '../../hooks/details/useDetailChangeRequest';
import { useProfile } from '../../hooks/session/useProfile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StackScreenProps } from '../../navigation/routes';
import { formatDetailFields } from './detailFields';
import { DetailInputs } from './DetailInputs';

const REFUSAL_MESSAGES = {
  detail_change_pending: 'Your employer already has a change from you. Go back to see it.',
};

export function EditDetailsScreen({ route }: StackScreenProps<'EditDetails'>): ReactNode {
  // Fixed at opening, so that a field which the employer updates meanwhile does not count as edited.
  const [initialProfile] = useState(useProfile());
  const { business } = initialProfile;
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createDetailTextsSchema(business.countryCode)),
    defaultValues: formatDetailFields(
      { ...initialProfile, ...route.params.rejectedFields },
      business,
    ),
  });
  const closeForm = useDiscardConfirmation(form.formState.isDirty);
  const changeRequest = useDetailChangeRequest();
  const showToast = useToast();

  const submitForm = form.handleSubmit((fields) => {
    const difference = findDetailDifference(initialProfile, fields);
    if (!difference) {
      showToast({ tone: 'neutral', message: 'Nothing was changed' });
      closeForm();
      return;
    }
    changeRequest.mutate(difference.fields, {
      onSuccess: () => {
        showToast({ tone: 'success', message: 'Change sent to your employer.' });
        closeForm();
      },
    });
  });

  return (
    <FormScreen>
      <DetailInputs form={form} />
      <FormError
        message={changeRequest.error && describeError(changeRequest.error, REFUSAL_MESSAGES)}
      />
      <ActionButton label="Save" isLoading={changeRequest.isPending} onPress={submitForm} />
      <Caption isCentered>Changes apply once your employer accepts them.</Caption>
    </FormScreen>
  );
}
