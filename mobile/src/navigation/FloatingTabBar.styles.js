import { createStyleHook } from '../theme/createStyleHook';

export const useStyles = createStyleHook(({ colors, isDark, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.sm,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: isDark ? colors.fieldBorder : colors.hairline,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 6, left: '56%', boxShadow: `0 0 0 2px ${colors.card}` },
}));
