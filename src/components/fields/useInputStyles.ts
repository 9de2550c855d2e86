import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';

/** The filled box that all inputs share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
  },
  focused: { borderColor: colors.good },
  invalid: { borderColor: colors.bad },
}));
