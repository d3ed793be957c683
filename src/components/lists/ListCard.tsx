import moment from 'moment';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  spacing,
  usePalette,
  type ColorName,
} from '../../themes';
import type { IsoDateTime } from '../../types';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';

interface ListCardProps {
  stripeColor: ColorName;
  time: IsoDateTime;
  formatTime(time: IsoDateTime): string;
  onPress(): void;
  testID: string;
  children: ReactNode;
}

/** A record in a list: status stripe, date column, divider and details. */
export default function ListCard({
  stripeColor,
  time,
  formatTime,
  children,
  ...touchableProps
}: ListCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable style={styles.card} {...touchableProps}>
      <View
        style={[styles.stripe, { backgroundColor: palette[stripeColor] }]}
      />
      <View style={styles.dateColumn}>
        <ThemedText variant="control" isCentered>
          {formatTime(time)}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" isCentered>
          {moment(new Date(time)).format('ll')}
        </ThemedText>
      </View>
      <View style={styles.details}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.cardOutline,
    backgroundColor: palette.card,
  },
  stripe: { width: 5 },
  dateColumn: {
    width: '28%',
    justifyContent: 'center',
    marginVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: palette.separator,
  },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
}));
