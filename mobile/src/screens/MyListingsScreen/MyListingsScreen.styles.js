import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ radii, spacing }) => ({
  summary: { flexDirection: 'row', gap: spacing.md },
  cover: { width: 88, minHeight: 88, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.xs },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  occupancy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
