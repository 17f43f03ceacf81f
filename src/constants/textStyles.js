export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 21 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 36, lineHeight: 44 },
};
