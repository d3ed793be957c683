import Svg, { Path } from 'react-native-svg';
import { usePalette, type ColorName } from '../../themes';
import { iconPaths, type IconName } from './icon-paths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export default function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const palette = usePalette();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ minWidth: size }}
      aria-hidden
    >
      <Path
        d={iconPaths[name]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
