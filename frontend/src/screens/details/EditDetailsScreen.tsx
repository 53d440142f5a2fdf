import { zodResolver } from '@hookform/resolvers/zod';
import {
  createDetailTextsSchema,
  findDetailDifference,
} from '@shiftlark/domain/schemas/detailChange';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { FormScreen } from '../../components/forms/FormScreen';
import { Caption } from '../../components/layouts/Caption';
import { useToast } from '../../contexts/ToastContext';
import { useRequestDetailChange } from '../../hooks/useDetailChanges';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { formatDetailFields } from './detailFields';
import { DetailInputs } from './DetailInputs';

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
  const changeRequest = useRequestDetailChange();
  const showToast = useToast();

  const submitForm = form.handleSubmit((fields) => {
    const difference = findDetailDifference(initialProfile, fields);
    if (!difference) {
      showToast({ tone: 'neutral', message: 'Nothing was changed' });
      closeForm();
      return;
    }
    changeRequest.mutate(difference.fields, { onSuccess: closeForm });
  });

  return (
    <FormScreen>
      <DetailInputs form={form} />
      <FormError message={changeRequest.errorMessage} />
      <ActionButton label="Save" isLoading={changeRequest.isPending} onPress={submitForm} />
      <Caption isCentered>Changes apply once your employer accepts them.</Caption>
    </FormScreen>
  );
}
