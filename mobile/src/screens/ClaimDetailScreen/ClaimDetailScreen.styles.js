import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ spacing }) => ({
  heading: { gap: spacing.xs },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  message: { gap: spacing.sm },
}));
