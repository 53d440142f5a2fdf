import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { type ActivationLinkFields, parseAppActivationUrl } from '@shiftlark/domain/activationLink';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { ObservableValue } from '../services/ObservableValue';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const ActivationLinkContext = createContext<ObservableValue<ActivationLinkFields | null> | null>(
  null,
);

/**
 * Holds an incoming activation link until a navigator opens it. A navigator cannot subscribe by itself:
 * it mounts at each sign-in and sign-out, and would get the launch URL each time.
 */
export function ActivationLinkProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const [pendingLink] = useState(() => new ObservableValue<ActivationLinkFields | null>(null));

  useEffect(
    () => device.onIncomingUrl((url) => pendingLink.set(parseAppActivationUrl(url))),
    [device, pendingLink],
  );
  return <ActivationLinkContext value={pendingLink}>{children}</ActivationLinkContext>;
}

/** Pushes the Activation screen once for each incoming activation link. */
export function useActivationLinks(
  navigation: Pick<NavigationContainerRef<object>, 'dispatch'>,
  isNavigationReady: boolean,
): void {
  const pendingLink = useRequiredContext(ActivationLinkContext, 'ActivationLinkProvider');

  useEffect(() => {
    function openLink(fields: ActivationLinkFields | null): void {
      if (!fields) return;
      pendingLink.set(null);
      navigation.dispatch(StackActions.push('Activation', fields));
    }

    if (!isNavigationReady) return;
    openLink(pendingLink.get());
    return pendingLink.subscribe(openLink);
  }, [isNavigationReady, navigation, pendingLink]);
}
