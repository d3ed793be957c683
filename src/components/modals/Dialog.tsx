import type { ReactNode } from 'react';
import { View } from 'react-native';
import Modal from 'react-native-modal';
import { createStyleHook, radii, spacing, type ColorName } from '../../themes';
import IconCircle from '../icons/IconCircle';
import type { IconName } from '../icons/icon-paths';
import ScrollBody from '../layout/ScrollBody';
import ThemedText from '../texts/ThemedText';

interface DialogProps {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  onDismiss(): void;
  children: ReactNode;
}

/** Visible while mounted. iOS presents one modal at a time, so never chain two. */
export default function Dialog({
  title,
  icon,
  iconColor,
  onDismiss,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      isVisible
      avoidKeyboard
      animationIn="fadeIn"
      animationInTiming={120}
      backdropOpacity={0.7}
      backdropTransitionInTiming={120}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <View style={styles.dialog}>
        <ScrollBody>
          {icon && <IconCircle name={icon} color={iconColor} />}
          <ThemedText role="heading" variant="button" isCentered>
            {title}
          </ThemedText>
          {children}
        </ScrollBody>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(palette => ({
  modal: { margin: spacing.lg },
  dialog: {
    maxHeight: '90%',
    paddingVertical: spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.background,
  },
}));
