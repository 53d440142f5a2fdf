import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Modal } from 'react-native-paper';

import { IconAction } from '../components/forms/IconAction';
import { useIsLargeText } from '../components/layouts/useIsLargeText';
import { PersonRow } from '../components/lists/PersonRow';
import { RowGroup } from '../components/lists/RowGroup';
import { ModalPortal } from '../components/modals/ModalPortal';
import { radius, spacing, useAppTheme } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useProfile } from '../hooks/useProfile';
import { useSignOut } from '../hooks/useSignOut';

export function AccountMenu(): ReactNode {
  const { brand } = useAppTheme();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);

  const items = [
    {
      title: 'My details',
      icon: 'account-outline',
      onSelect: () => navigation.navigate('MyDetails'),
    },
    { title: 'Settings', icon: 'cog-outline', onSelect: () => navigation.navigate('Settings') },
    { title: 'Sign out', icon: 'logout', onSelect: () => void signOut() },
  ];

  return (
    <>
      <IconAction
        icon="account-circle"
        label="Account menu"
        color={brand.text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalPortal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            style={styles.overlay}
            contentContainerStyle={[styles.menu, isLargeText && styles.fullWidthMenu]}
          >
            <RowGroup>
              <PersonRow person={profile} subtitle={profile.business.name} />
              <View role="menu">
                {items.map(({ title, icon, onSelect }) => (
                  <Menu.Item
                    key={title}
                    title={title}
                    leadingIcon={icon}
                    containerStyle={styles.itemContent}
                    onPress={() => {
                      setIsOpen(false);
                      onSelect();
                    }}
                  />
                ))}
              </View>
            </RowGroup>
          </Modal>
        </ModalPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', justifyContent: 'flex-start' },
  menu: { width: 260, margin: spacing.sm, borderRadius: radius.card },
  fullWidthMenu: { alignSelf: 'stretch', width: 'auto' },
  itemContent: { alignItems: 'center' },
});
