import { Platform } from 'react-native';

export const fontFamilies = {
  extraBold: 'Manrope_800ExtraBold',
  bold: 'Manrope_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const heading = { fontFamily: fontFamilies.extraBold };

export const typography = {
  display: { ...heading, fontSize: 32, lineHeight: 40, letterSpacing: -0.7 },
  title: { ...heading, fontSize: 23, lineHeight: 31, letterSpacing: -0.45 },
  section: { ...heading, fontSize: 18, lineHeight: 25, letterSpacing: -0.3 },
  itemTitle: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  button: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '500' },
  code: { fontFamily: fontFamilies.monospace, fontSize: 14, lineHeight: 20 },
  metadata: { fontSize: 12, lineHeight: 16 },
  metadataStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
};
