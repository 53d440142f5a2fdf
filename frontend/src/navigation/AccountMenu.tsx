import { type ReactNode, useState } from 'react';
import { Menu } from 'react-native-paper';

import { IconAction } from '../components/forms/IconAction';
import { radius, useAppTheme } from '../constants/theme';
import { useSignOut } from '../hooks/session/useSignOut';
import { useAppNavigation } from './routes';

export function AccountMenu(): ReactNode {
  const { brand } = useAppTheme();
  const navigation = useAppNavigation();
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
      <Menu.Item
        leadingIcon="account-outline"
        title="My details"
        onPress={() => selectItem(() => navigation.navigate('MyDetails'))}
      />
      <Menu.Item
        leadingIcon="cog-outline"
        title="Settings"
        onPress={() => selectItem(() => navigation.navigate('Settings'))}
      />
      <Menu.Item leadingIcon="logout" title="Sign out" onPress={() => selectItem(signOut)} />
    </Menu>
  );
}
