import { formatFullName, formatNames } from '@shiftlark/domain/personName';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { Caption } from '../../components/layouts/Caption';
import { Icon } from '../../components/layouts/Icon';
import { Row } from '../../components/layouts/Row';
import { AppDialog } from '../../components/modals/AppDialog';
import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useThreadManagers } from '../../hooks/useMessages';

const MAX_NAME_COUNT = 3;

/** Lists the managers who can read the employee's own thread. The keyboard leaves no room for it. */
export function ThreadReadersNotice({ threadEmployeeId }: { threadEmployeeId: string }): ReactNode {
  const { main, container } = useAppTheme().tones.neutral;
  const managers = useThreadManagers(threadEmployeeId) ?? [];
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  if (managers.length === 0 || isKeyboardVisible) return null;

  return (
    <>
      <TouchableRipple
        role="button"
        onPress={() => setIsDialogOpen(true)}
        style={{ backgroundColor: container }}
      >
        <Row style={styles.notice}>
          <Icon name="lock-outline" size={18} color={main} />
          <Caption maxFontSizeMultiplier={1.5} style={[styles.text, { color: main }]}>
            {`${formatNames(managers, MAX_NAME_COUNT)} can read this`}
          </Caption>
          <Icon name="information-outline" size={18} color={main} />
        </Row>
      </TouchableRipple>
      {isDialogOpen && (
        <AppDialog
          icon="lock-outline"
          title="Who can read this"
          actions={<ActionButton mode="text" label="Close" onPress={closeDialog} />}
          onDismiss={closeDialog}
        >
          <Text variant="titleSmall">{managers.map(formatFullName).join('\n')}</Text>
          <Caption>
            Anyone who becomes your manager later can read the whole conversation. Other staff
            can’t.
          </Caption>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
