import { formatInitials, type PersonName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { useAppTheme } from '../../constants/theme';

export function Avatar({ person, size = 40 }: { person: PersonName; size?: number }): ReactNode {
  const { colors, fonts } = useAppTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={formatInitials(person)}
      size={size}
      color={colors.onPrimaryContainer}
      maxFontSizeMultiplier={1}
      labelStyle={{
        fontFamily: fonts.titleSmall.fontFamily,
        fontSize: size * 0.38,
        lineHeight: size,
      }}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}
