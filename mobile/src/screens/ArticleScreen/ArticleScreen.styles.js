import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  content: { gap: 28 },
  header: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.xl,
    backgroundColor: colors.accentTint,
  },
  bullets: { gap: spacing.sm },
  steps: { gap: spacing.lg },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  tableRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
}));
