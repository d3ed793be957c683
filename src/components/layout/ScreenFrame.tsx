import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../themes';

interface ScreenFrameProps {
  children: ReactNode;
}

/** An opaque screen whose content stays clear of the system bars and keyboard. */
export default function ScreenFrame({ children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
