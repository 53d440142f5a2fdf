import { type ReactNode, useState } from 'react';
import { Menu } from 'react-native-paper';

import { IconAction } from '../components/forms/IconAction';
import { radius, useAppTheme } from '../constants/theme';
import { useSignOut } from '../hooks/session/useSignOut';

export function AccountMenu(): ReactNode {
  const { brand } = useAppTheme();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(action: () => unknown): void {
    setIsOpen(false);
    action();
  }

  const anchor = (
    <IconAction
      icon="account-circle"
      label="Account menu"
      color={brand.text}
      onPress={() => setIsOpen(true)}
    />
  );
  // Paper's Menu is mounted only while open: its closing animation can swallow the next opening.
  if (!isOpen) return anchor;

  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
      contentStyle={{ borderRadius: radius.card }}
    >
      <Menu.Item leadingIcon="logout" title="Sign out" onPress={() => selectItem(signOut)} />
    </Menu>
  );
}
