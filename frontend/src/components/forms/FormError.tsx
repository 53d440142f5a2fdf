import type { ReactNode } from 'react';

import { Banner } from '../layouts/Banner';

interface FormErrorProps {
  title?: string;
  message?: string | null;
}

/** Why a submit failed. Goes above the submit button, and shows nothing without a `message`. */
export function FormError({ title, message }: FormErrorProps): ReactNode {
  return message ? (
    <Banner tone="error" icon="alert-circle-outline" title={title} message={message} />
  ) : null;
}
