export const colors = {
  background: '#1E1E1E',
  surface: '#272727',
  surfaceRaised: '#363636',
  outline: '#5C5C5C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
  text: '#F2F2F2',
  textMuted: '#A8A8A8',
  onAccent: '#121212',
  accent: '#FF5A1F',
  accentText: '#FF8A5C',
  prize: '#FFC53D',
  success: '#4CC38A',
  info: '#6CB4FF',
  error: '#FF7A85',
  paper: '#FFFFFF',
  paperRaised: '#F2F2F2',
  onPaper: '#000000',
  onPaperMuted: '#595959',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs of badges, banners and icon tiles. Backgrounds are 15% tints. */
export const tones = {
  neutral: { foreground: 'textMuted', background: colors.surfaceRaised },
  accent: { foreground: 'accentText', background: `${colors.accent}26` },
  prize: { foreground: 'prize', background: `${colors.prize}26` },
  success: { foreground: 'success', background: `${colors.success}26` },
  info: { foreground: 'info', background: `${colors.info}26` },
  error: { foreground: 'error', background: `${colors.error}26` },
} as const satisfies Record<string, { foreground: ColorName; background: string }>;

export type Tone = keyof typeof tones;

export const gradients = {
  prize: ['#FFD666', '#FF9C2E'],
  convenienceStore: ['#7CCBE8', '#3B78D8'],
  restaurant: ['#FF8A4C', '#D2361B'],
  drink: ['#C88A58', '#7A4524'],
  other: ['#F6C453', '#E07B16'],
} as const;

export const fontSizes = {
  display: 36,
  title: 24,
  subtitle: 20,
  body: 16,
  caption: 14,
  label: 12,
} as const;

export type TextVariant = keyof typeof fontSizes;

/** The font scale limit of text that does not scroll, which would otherwise displace the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const spacing = { tiny: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 32 } as const;

export const radii = { card: 15, image: 12, sheet: 24, full: 999 } as const;

export const iconSizes = { small: 18, medium: 24, large: 28, illustration: 48 } as const;

export const sizes = { touchTarget: 48, iconTile: 44, header: 64, border: 2 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const durationsMs = { fade: 150, pulse: 800 } as const;
