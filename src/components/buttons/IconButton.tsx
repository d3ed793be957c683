import { StyleSheet } from 'react-native';
import { radii } from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress(): void;
}

export default function IconButton({ icon, label, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      borderRadius={radii.pill}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
