import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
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
      animationIn="fadeIn"
      animationInTiming={120}
      backdropOpacity={1}
      backdropTransitionInTiming={120}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      {/* The modal's own `avoidKeyboard` has no effect on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <View style={styles.dialog}>
          <ScrollBody>
            {icon && <IconCircle name={icon} color={iconColor} />}
            <ThemedText role="heading" variant="button" isCentered>
              {title}
            </ThemedText>
            {children}
          </ScrollBody>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(palette => ({
  modal: { margin: spacing.lg },
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  area: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    maxHeight: '90%',
    paddingVertical: spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.background,
  },
}));
