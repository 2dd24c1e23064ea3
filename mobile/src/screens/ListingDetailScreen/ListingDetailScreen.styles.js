import { createStyleHook } from '../../theme/createStyleHook';

export const GALLERY_HEIGHT = 320;

export const useStyles = createStyleHook(({ spacing }) => ({
  root: { flex: 1 },
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  sections: { gap: spacing.lg, paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
}));
