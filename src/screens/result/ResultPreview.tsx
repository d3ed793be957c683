import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VerdictBanner } from '../../components';
import { createStyleHook } from '../../themes';
import type { Scan } from '../../types';
import { resultStyles } from './result-styles';

const BLANK_LINE = '\u00a0';

interface ResultPreviewProps {
  scan: Scan;
}

/** Result's banner alone, on a layer that covers the previous step and blocks its taps. */
export default function ResultPreview({ scan }: ResultPreviewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { paddingTop: insets.top },
      ]}
    >
      <View style={resultStyles.content}>
        <VerdictBanner scan={scan} caption={BLANK_LINE} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  layer: { backgroundColor: palette.background },
}));
