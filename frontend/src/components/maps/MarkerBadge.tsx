import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../constants/theme';
import type { MapMarker } from '../../services/PinMap';
import { getPinColor } from './mapShapes';
import { PIN_DIAMETER, PIN_TOUCH_DIAMETER } from './pinLayout';

/** A marker's view. Its text does not scale, because the pin layout depends on its size. */
export function MarkerBadge({ marker }: { marker: MapMarker }): ReactNode {
  const theme = useAppTheme();
  const { label, tone, isSelected, isCluster } = marker;
  const pinColor = getPinColor(theme, tone);
  const { surface } = theme.colors;

  return (
    // Android sizes a marker's bitmap by its first native child, so this view must not be flattened.
    <View
      collapsable={false}
      style={[
        styles.disc,
        styles.large,
        isSelected && { borderWidth: 3, borderColor: pinColor, backgroundColor: surface },
      ]}
    >
      <View
        style={[
          styles.disc,
          isCluster ? styles.large : styles.small,
          { borderWidth: 2, borderColor: surface, backgroundColor: pinColor },
        ]}
      >
        <Text
          variant="labelMedium"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color: theme.tones[tone].onMain }}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: PIN_TOUCH_DIAMETER / 2 },
  small: { width: PIN_DIAMETER, height: PIN_DIAMETER },
  large: { width: PIN_TOUCH_DIAMETER, height: PIN_TOUCH_DIAMETER },
});
