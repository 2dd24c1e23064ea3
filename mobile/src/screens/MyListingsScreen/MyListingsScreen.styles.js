import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ radii, spacing }) => ({
  summary: { alignItems: 'stretch', rowGap: spacing.sm },
  cover: { width: 88, minHeight: 88, borderRadius: radii.md },
  details: { gap: spacing.xs },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  occupancy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
  equalWidth: { flexBasis: 0 },
  fill: { flex: 1 },
}));
