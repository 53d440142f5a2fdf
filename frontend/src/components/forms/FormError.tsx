import type { ReactNode } from 'react';

import { Banner } from '../layouts/Banner';

interface FormErrorProps {
  title?: string;
  message?: string | null;
}

/** A submit error, for above the submit button. Renders nothing if `message` is empty. */
export function FormError({ title, message }: FormErrorProps): ReactNode {
  return message ? (
    <Banner tone="error" icon="alert-circle-outline" title={title} message={message} />
  ) : null;
}
