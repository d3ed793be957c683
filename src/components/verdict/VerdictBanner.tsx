import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, textVariants, usePalette } from '../../themes';
import type { Scan } from '../../types';
import Icon from '../icons/Icon';
import ThemedText from '../texts/ThemedText';

interface VerdictBannerProps {
  scan: Scan;
  /** Identifies the scan, for example by its time. */
  caption: string;
}

export default function VerdictBanner({ scan, caption }: VerdictBannerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasAge = scan.ageAtScan !== null;
  return (
    <View
      accessible
      role="heading"
      testID="verdict-banner"
      style={[styles.banner, { backgroundColor: palette[scan.verdict] }]}
    >
      <ThemedText variant="control" color="onFill" isCentered>
        {caption}
      </ThemedText>
      <View style={styles.verdictRow}>
        <Icon
          name={scan.verdict}
          size={textVariants.verdict.fontSize}
          color="onFill"
        />
        <ThemedText variant="verdict" color="onFill">
          {t(`common.verdict.${scan.verdict}`)}
        </ThemedText>
      </View>
      <View style={styles.ageRow}>
        {hasAge && (
          <ThemedText variant="age" color="onFill" testID="verdict-age">
            {scan.ageAtScan}
          </ThemedText>
        )}
        <ThemedText variant="button" color="onFill">
          {t(hasAge ? 'common.document.ageUnit' : 'common.document.ageUnread')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.dialog,
  },
  verdictRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ageRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
