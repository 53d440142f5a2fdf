import { type ReactNode, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { ActionButton } from './ActionButton';
import { FormError } from './FormError';

export function PrivacyPolicyButton(): ReactNode {
  const { device, privacyPolicyUrl } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <ActionButton
        mode="text"
        icon="shield-lock-outline"
        label="Privacy policy"
        onPress={() => device.openUrl(privacyPolicyUrl).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <FormError message={`Couldn’t open a browser. Read it at ${privacyPolicyUrl}`} />
      )}
    </>
  );
}
