import { StyleSheet } from 'react-native';

// Each name is both the font's file name (Android) and its PostScript name (iOS).
const SANS = 'NotoSans-Regular';
const SANS_BOLD = 'NotoSans-Bold';
const SERIF = 'NotoSerifDisplay-Regular';

export const textStyles = StyleSheet.create({
  figure: { fontFamily: SERIF, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 36 },
  smallTitle: { fontFamily: SERIF, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: SANS_BOLD, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: SANS, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: SANS, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: SANS_BOLD, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: SANS_BOLD, fontSize: 11, lineHeight: 16 },
  // A line height misaligns the text of a single-line input on iOS.
  input: { fontFamily: SANS, fontSize: 16 },
});

export type TextVariant = keyof typeof textStyles;
