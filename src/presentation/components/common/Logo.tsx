import type { FC } from 'react';
import Svg, { Path } from 'react-native-svg';

export const Logo: FC<{ size: number; color: string }> = ({ size, color }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    <Path
      d="M8 9c0 15 16 11 16 25M40 9c0 15-16 11-16 25M24 9v31"
      fill="none"
      stroke={color}
      strokeWidth={5}
      strokeLinecap="round"
    />
  </Svg>
);
