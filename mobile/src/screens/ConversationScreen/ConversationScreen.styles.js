import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ spacing }) => ({
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
