import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(() => ({
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
