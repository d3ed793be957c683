import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FieldFrame } from '../../components';
import { PIN_LENGTH_RANGE } from '../../constants';
import {
  createStyleHook,
  radii,
  spacing,
  textVariants,
  usePalette,
} from '../../themes';

interface PinFieldProps {
  ref: Ref<OtpInputRef>;
  label: string;
  error?: string;
  onChange(pin: string): void;
  onSubmit(): void;
}

export default function PinField({
  ref,
  label,
  error,
  onChange,
  onSubmit,
}: PinFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const borderColor = error === undefined ? palette.input : palette.errorText;
  return (
    <FieldFrame
      label={label}
      hint={t('pin.lengthHint', PIN_LENGTH_RANGE)}
      error={error}
    >
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={PIN_LENGTH_RANGE.max}
        secureTextEntry
        hideStick
        focusColor={palette.accentText}
        onTextChange={onChange}
        textProps={{ allowFontScaling: false }}
        textInputProps={{
          'aria-label': label,
          // The library's defaults offer one-time codes from text messages.
          autoComplete: 'off',
          textContentType: 'none',
          submitBehavior: 'submit',
          onSubmitEditing: onSubmit,
          caretHidden: true,
          style: styles.input,
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: { ...styles.box, borderColor },
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { gap: spacing.sm },
  box: {
    flex: 1,
    height: 52,
    borderRadius: radii.input,
    borderWidth: 2,
    backgroundColor: palette.input,
  },
  // The library uses opacity 0 on Android, which hides the input from TalkBack.
  input: { opacity: 0.02, color: 'transparent' },
  digit: { ...textVariants.title, color: palette.text },
}));
