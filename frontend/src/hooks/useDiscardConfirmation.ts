import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmation } from '../contexts/ConfirmationContext';

const DISCARD_CONFIRMATION = {
  icon: 'pencil-off-outline',
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const;

/**
 * Requests confirmation of back navigation while `hasUnsavedInput`. Returns the function that
 * closes the form after a save, without confirmation.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasUnsavedInput && !isSaved, ({ data }) => {
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // In an effect, so that the guard is already off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return () => setIsSaved(true);
}
