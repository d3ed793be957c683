import { createStyleHook, radii, spacing, textVariants } from '../../themes';

/** The filled box that all form inputs share. */
export const useInputBoxStyles = createStyleHook(palette => ({
  box: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: palette.input,
    backgroundColor: palette.input,
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.errorText },
  text: {
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.label.fontSize,
    color: palette.text,
  },
}));
