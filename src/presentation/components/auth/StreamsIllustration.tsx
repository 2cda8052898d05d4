import type { FC } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../theme';

const STREAMS = [
  { startY: 10, opacity: 0.18 },
  { startY: 42, opacity: 0.4 },
  { startY: 75, opacity: 0.85 },
  { startY: 108, opacity: 0.4 },
  { startY: 140, opacity: 0.18 },
];

/** Five streams that join, drawn from the left edge of its container. */
export const StreamsIllustration: FC = () => (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox="0 0 390 150"
    preserveAspectRatio="xMinYMid meet"
  >
    {STREAMS.map(({ startY, opacity }) => (
      <Path
        key={startY}
        d={`M0 ${startY}C150 ${startY} 170 75 310 75`}
        fill="none"
        stroke={brandColors.onGradient}
        strokeOpacity={opacity}
        strokeWidth={3}
      />
    ))}
    <Circle cx={312} cy={75} r={26} fill={brandColors.onGradient} fillOpacity={0.18} />
    <Circle cx={312} cy={75} r={13} fill={brandColors.onGradient} />
  </Svg>
);
