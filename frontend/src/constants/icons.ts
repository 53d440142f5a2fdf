import ICON_GLYPHS from '../../assets/fonts/iconGlyphs.json';

export { ICON_GLYPHS };
export const ICON_FONT_FAMILY = 'ShiftlarkIcons';

/** To add an icon, list it in assets/fonts/iconNames.json and run `npm run icon-font`. */
export type IconName = keyof typeof ICON_GLYPHS;
