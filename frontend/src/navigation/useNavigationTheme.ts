import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fontFamilies, useAppTheme } from '../constants/theme';

const font = { fontFamily: fontFamilies.bold, fontWeight: '400' } as const;

export function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
      fonts: { regular: font, medium: font, bold: font, heavy: font },
    }),
    [dark, colors],
  );
}
