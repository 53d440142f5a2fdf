import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ICON_FONT_FAMILY, ICON_GLYPHS, type IconName } from '../../constants/icons';

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { color, fontSize: size }]}>
      {ICON_GLYPHS[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: ICON_FONT_FAMILY,
    fontStyle: 'normal',
    fontWeight: 'normal',
    userSelect: 'none',
  },
});
