import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionFooter, PillButton } from '../../components';
import { createStyleHook, radii, spacing } from '../../themes';
import type { DateTimePickerProps } from '../../types';

/** The iOS picker is an inline view, so a bottom sheet supplies its buttons. */
export default function DateTimePicker({
  mode,
  value,
  maximumDate,
  appearance,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal
      isVisible
      backdropOpacity={0.5}
      onBackdropPress={onCancel}
      style={styles.modal}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <NativePicker
          mode={mode}
          display="spinner"
          value={selectedValue}
          maximumDate={maximumDate}
          themeVariant={appearance}
          onValueChange={(_event, date) => setSelectedValue(date)}
          style={styles.picker}
        />
        <ActionFooter>
          <PillButton
            label={confirmLabel}
            onPress={() => onConfirm(selectedValue)}
          />
          <PillButton
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
          />
        </ActionFooter>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(palette => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: palette.quietCard,
  },
  picker: { alignSelf: 'center' },
}));
