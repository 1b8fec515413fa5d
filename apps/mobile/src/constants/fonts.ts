import type { TextStyle } from 'react-native';

/** Each weight is its own family: never combine these with `fontWeight`. */
export const FONTS = {
  pixel: 'Jersey15_400Regular',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  score: { fontFamily: FONTS.pixel, fontSize: 54, lineHeight: 56 },
  header: { fontFamily: FONTS.pixel, fontSize: 30, lineHeight: 32 },
  title: { fontFamily: FONTS.pixel, fontSize: 24, lineHeight: 26 },
  tab: { fontFamily: FONTS.pixel, fontSize: 22, lineHeight: 24 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.extraBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
