import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import IconCircle from '../icons/IconCircle';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';

interface MessagePanelProps {
  icon: IconName;
  title: string;
  message: string;
  /** Actions below the message. */
  children?: ReactNode;
}

/** An icon, title and message for introductions, and for empty and error states. */
export default function MessagePanel({
  icon,
  title,
  message,
  children,
}: MessagePanelProps) {
  return (
    <View style={styles.panel}>
      <IconCircle name={icon} />
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" isCentered>
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
});
