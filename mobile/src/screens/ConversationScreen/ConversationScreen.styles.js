import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ spacing }) => ({
  body: { overflow: 'hidden' },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
