export const colors = {
  accent: "#059669",
  accentText: "#047857",
  tint: "#ECFDF5",
  page: "#F8FAFC",
  card: "#FFFFFF",
  border: "#E2E8F0",
  divider: "#F1F5F9",
  outline: "#CBD5E1",
  inputOutline: "#8492A6",
  title: "#0F172A",
  body: "#475569",
  muted: "#64748B",
  danger: "#B91C1C",
  badge: "#DC2626",
  onAccent: "#FFFFFF",
  scrim: "rgba(15, 23, 42, 0.45)",
};

export const tones = {
  done: { text: "#047857", fill: "#ECFDF5", border: "#A7F3D0" },
  waiting: { text: "#92400E", fill: "#FEF3C7", border: "#FDE68A" },
  info: { text: "#0369A1", fill: "#E0F2FE", border: "#BAE6FD" },
  failed: { text: "#B91C1C", fill: "#FEF2F2", border: "#FECACA" },
  over: { text: "#475569", fill: "#F1F5F9", border: "#E2E8F0" },
  violet: { text: "#6D28D9", fill: "#F5F3FF", border: "#DDD6FE" },
};

export const fonts = {
  medium: "Manrope_500Medium",
  semibold: "Manrope_600SemiBold",
  bold: "Manrope_700Bold",
  heavy: "Manrope_800ExtraBold",
  title: "Chivo_700Bold",
  figure: "Chivo_900Black",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { card: 24, tile: 20, nested: 16, square: 10, pill: 999 };

export const sizes = { target: 44, control: 48, column: 560, fact: 13, icon: 18, navIcon: 23 };

/** Capitals in a pill stop growing here, so that large text leaves their words whole. */
export const PILL_TEXT_SCALE = 1.5;

export const shadows = {
  card: "0 1px 3px rgba(15, 23, 42, 0.05)",
  floating: "0 8px 24px rgba(15, 23, 42, 0.16)",
};

const face = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

const capitals = (letterSpacing) => ({ letterSpacing, textTransform: "uppercase" });

export const typography = {
  hero: face(fonts.figure, 28, 34, colors.title),
  figure: face(fonts.figure, 22, 28, colors.title),
  amount: face(fonts.figure, 18, 22, colors.title),
  title: face(fonts.title, 19, 24, colors.title),
  strong: face(fonts.heavy, 15, 21, colors.title),
  value: face(fonts.bold, 14, 20, colors.title),
  body: face(fonts.medium, 14, 20, colors.body),
  fact: face(fonts.semibold, 12, 17, colors.body),
  caption: face(fonts.medium, 12, 17, colors.muted),
  label: { ...face(fonts.heavy, 11, 16, colors.muted), ...capitals(1.4) },
  tag: { ...face(fonts.heavy, 10, 14, colors.body), ...capitals(0.5) },
  button: { ...face(fonts.heavy, 13, 18, colors.title), ...capitals(1.1) },
};
