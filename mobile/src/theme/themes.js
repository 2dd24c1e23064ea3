import { PALETTES } from '@stowhood/domain/palette';
import { RADII, SIZES, SPACING } from './tokens';
import { FONTS, TEXT_VARIANTS } from './typography';

function createTheme(scheme) {
  const colors = PALETTES[scheme];
  return {
    scheme,
    isDark: scheme === 'dark',
    colors,
    // A tone pairs a foreground with a background on which it keeps a 4.5:1 contrast.
    tones: {
      default: { foreground: colors.text, background: colors.inset },
      quiet: { foreground: colors.quietText, background: colors.inset },
      accent: { foreground: colors.accentText, background: colors.accentTint },
      good: { foreground: colors.good, background: colors.goodTint },
      caution: { foreground: colors.caution, background: colors.cautionTint },
      bad: { foreground: colors.bad, background: colors.badTint },
      onAccent: { foreground: colors.onAccent, background: colors.accent },
      onInverse: { foreground: colors.onInverse, background: colors.inverse },
      onScrim: { foreground: colors.onScrim, background: colors.scrim },
    },
    shadows: {
      raised: { boxShadow: `0 2px 8px ${colors.shadow}` },
      floating: { boxShadow: `0 8px 24px ${colors.shadow}` },
    },
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    fonts: FONTS,
    text: TEXT_VARIANTS,
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
