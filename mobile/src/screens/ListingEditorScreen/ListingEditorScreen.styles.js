import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(({ fonts, spacing, text }) => ({
  group: { gap: spacing.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flex: 1 },
  entranceField: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  countInput: { textAlign: 'center', fontFamily: fonts.bold },
  priceInput: { minHeight: 72, fontFamily: fonts.bold, fontSize: text.display.fontSize },
}));
