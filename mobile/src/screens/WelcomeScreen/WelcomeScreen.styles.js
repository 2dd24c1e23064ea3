import { createStyleHook } from '../../theme/createStyleHook';
import { ILLUSTRATION_COLORS } from '../../theme/illustrationColors';

export const useStyles = createStyleHook(({ colors, scheme, spacing }) => {
  const { sky } = ILLUSTRATION_COLORS[scheme];
  return {
    screen: { flex: 1, backgroundColor: sky },
    content: { gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
    hero: { flexGrow: 1, justifyContent: 'space-between', backgroundColor: sky },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.gutter,
    },
    introduction: {
      gap: spacing.gutter,
      paddingTop: spacing.xl,
      paddingBottom: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    footer: { backgroundColor: colors.page },
  };
});
