import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  pictures: { paddingRight: spacing.sm, paddingBottom: spacing.sm },
  listingPhoto: { width: 60, height: 64, borderRadius: radii.md },
  avatarRing: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listingLine: { minHeight: 24, marginTop: 2 },
  fill: { flex: 1 },
}));
