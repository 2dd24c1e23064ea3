import { PALETTES } from '@stowhood/domain/palette';

const TYPOGRAPHY = {
  fontFamily: 'Inter, system-ui, sans-serif',
  h1: { fontSize: 28, fontWeight: 700, letterSpacing: '-0.02em' },
  h2: { fontSize: 20, fontWeight: 700, letterSpacing: '-0.01em', lineHeight: 1.3 },
  h3: { fontSize: 16, fontWeight: 700, lineHeight: 1.4 },
  body1: { fontSize: 14 },
  body2: { fontSize: 13 },
  button: { fontSize: 14, fontWeight: 600, textTransform: 'none' },
};

function overrideRoot(root, defaultProps) {
  return { styleOverrides: { root }, defaultProps };
}

function buildComponents(colors) {
  return {
    MuiButtonBase: overrideRoot({
      '&.Mui-focusVisible': { outline: `2px solid ${colors.accentText}`, outlineOffset: 1 },
    }),
    MuiButton: overrideRoot(
      {
        minHeight: 40,
        paddingInline: 16,
        borderRadius: 12,
        whiteSpace: 'nowrap',
        variants: [
          {
            props: { variant: 'outlined' },
            style: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
          },
          { props: { variant: 'outlined', color: 'primary' }, style: { color: colors.text } },
          { props: { variant: 'text', color: 'primary' }, style: { color: colors.accentText } },
          {
            props: { size: 'small' },
            style: { minHeight: 32, paddingInline: 12, borderRadius: 10 },
          },
        ],
      },
      { disableElevation: true, disableFocusRipple: true },
    ),
    MuiAlert: overrideRoot({ borderRadius: 12, fontSize: 14, overflowWrap: 'anywhere' }),
    MuiCard: overrideRoot({ borderRadius: 16 }, { variant: 'outlined' }),
    MuiDialog: {
      styleOverrides: { paper: { borderRadius: 20, border: `1px solid ${colors.hairline}` } },
    },
    MuiFormLabel: overrideRoot({ '&.Mui-focused:not(.Mui-error)': { color: colors.accentText } }),
    MuiInputBase: {
      styleOverrides: { input: { '&::placeholder': { color: colors.quietText, opacity: 1 } } },
    },
    MuiLink: overrideRoot({ color: colors.accentText, fontWeight: 500 }, { underline: 'hover' }),
    MuiListItemButton: overrideRoot({
      borderRadius: 12,
      gap: 12,
      paddingInline: 12,
      '&.Mui-selected, &.Mui-selected:hover': { backgroundColor: colors.accentTint },
    }),
    MuiOutlinedInput: overrideRoot({ borderRadius: 12, backgroundColor: colors.card }),
    MuiPaper: overrideRoot({ backgroundImage: 'none' }),
    MuiSnackbarContent: overrideRoot({
      borderRadius: 12,
      backgroundColor: colors.inverse,
      color: colors.onInverse,
      fontSize: 14,
      fontWeight: 600,
    }),
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: colors.hairline, fontSize: 14, padding: '10px 20px' },
        head: { color: colors.quietText, fontSize: 13, whiteSpace: 'nowrap' },
      },
    },
    MuiTextField: { defaultProps: { variant: 'outlined', fullWidth: true } },
    MuiToggleButtonGroup: overrideRoot({
      padding: 3,
      borderRadius: 12,
      border: `1px solid ${colors.hairline}`,
      backgroundColor: colors.card,
    }),
    MuiToggleButton: overrideRoot({
      flexGrow: 1,
      padding: '4px 12px',
      color: colors.quietText,
      whiteSpace: 'nowrap',
      '&&&': { border: 0, borderRadius: 9 },
      '&.Mui-selected, &.Mui-selected:hover': {
        backgroundColor: colors.accent,
        color: colors.onAccent,
      },
    }),
    MuiTypography: overrideRoot({ overflowWrap: 'break-word' }),
  };
}

/** Components reach every token as `tokens.<name>` in `sx`. */
function buildTheme(mode) {
  const colors = PALETTES[mode];
  return {
    palette: {
      mode,
      tokens: colors,
      primary: { main: colors.accent, contrastText: colors.onAccent },
      success: { main: colors.good },
      warning: { main: colors.caution },
      error: { main: colors.bad },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.quietText },
      divider: colors.hairline,
    },
    typography: TYPOGRAPHY,
    components: buildComponents(colors),
  };
}

export const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

export const TONE_STYLES = {
  neutral: { color: 'tokens.quietText', bgcolor: 'tokens.hairline' },
  accent: { color: 'tokens.accentText', bgcolor: 'tokens.accentTint' },
  good: { color: 'tokens.good', bgcolor: 'tokens.goodTint' },
  caution: { color: 'tokens.caution', bgcolor: 'tokens.cautionTint' },
  bad: { color: 'tokens.bad', bgcolor: 'tokens.badTint' },
};
