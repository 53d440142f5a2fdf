import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { sanitizeError } from '../crashReports';

interface BoundaryState {
  sanitizedError: Error | null;
}

/**
 * Throws a sanitized copy of any error from `children`. React Native turns an uncaught React error
 * into a native crash without calling the global handler, and Crashlytics uploads its message.
 */
export class SanitizingErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { sanitizedError: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { sanitizedError: sanitizeError(error) };
  }

  override render(): ReactNode {
    if (this.state.sanitizedError) throw this.state.sanitizedError;
    return this.props.children;
  }
}
