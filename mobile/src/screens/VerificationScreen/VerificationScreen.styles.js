import { createStyleHook } from '../../theme/createStyleHook';

export const RING_SIZE = 88;

export const useStyles = createStyleHook(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  ringArcs: { position: 'absolute' },
  checkHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkTitle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
