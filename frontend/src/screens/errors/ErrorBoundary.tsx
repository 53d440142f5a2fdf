import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { Caption } from '../../components/layouts/Caption';
import { SignInLayout } from '../signIn/SignInLayout';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Replaces `children` after a render error. Its button mounts them again, at their first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <SignInLayout title="Something went wrong">
        <Caption isCentered>
          Shiftlark couldn’t show that screen. Your clock times are safe.
        </Caption>
        <ActionButton
          label="Back to Shiftlark"
          onPress={() => this.setState({ hasError: false })}
        />
      </SignInLayout>
    );
  }
}
