import { View } from 'react-native';
import { createStyleHook, type ColorName } from '../../themes';
import Icon from './Icon';
import type { IconName } from './icon-paths';

interface IconCircleProps {
  name: IconName;
  color?: ColorName;
}

export default function IconCircle({
  name,
  color = 'accentText',
}: IconCircleProps) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={name} size={38} color={color} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  circle: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.input,
  },
}));
