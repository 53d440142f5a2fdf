import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_TARGET, useAppTheme } from '../../constants/theme';
import { Icon } from '../layouts/Icon';

interface IconActionProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconActionProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon={(iconProps) => <Icon name={icon} {...iconProps} />}
      iconColor={color ?? colors.onSurface}
      size={26}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    margin: 0,
  },
});
