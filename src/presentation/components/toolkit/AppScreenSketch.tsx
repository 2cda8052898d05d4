import type { FC } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { AppLayout } from '../../../data/api';
import { lightColors } from '../../theme';

export const SKETCH_WIDTH = 144;
const SKETCH_HEIGHT = 124;
const { text: INK, border: PLACEHOLDER, muted: PANEL } = lightColors;

const CANDLES = [
  { top: 62, height: 18, isRising: true },
  { top: 46, height: 24, isRising: true },
  { top: 50, height: 13, isRising: false },
  { top: 35, height: 24, isRising: true },
  { top: 39, height: 14, isRising: false },
  { top: 47, height: 16, isRising: false },
  { top: 30, height: 26, isRising: true },
  { top: 18, height: 20, isRising: true },
];
const SPARKLINES = [
  'M0 14C8 14 8 5 16 6S24 13 32 9 42 1 50 2',
  'M0 5C8 2 10 13 18 12S26 4 33 7 42 14 50 9',
  'M0 12C8 15 10 8 18 9S26 13 33 7 42 6 50 3',
  'M0 8C8 8 8 14 16 13S24 3 32 5 42 10 50 6',
];
const RING_RADIUS = 27;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

type SketchProps = { accentColor: string };

const ChartSketch: FC<SketchProps> = ({ accentColor }) => (
  <>
    <Rect width={52} height={9} rx={4.5} fill={INK} />
    <Rect y={14} width={32} height={6} rx={3} fill={PLACEHOLDER} />
    {CANDLES.map(({ top, height, isRising }, index) => (
      <G key={index} fill={isRising ? accentColor : INK}>
        <Rect x={index * 18.5 + 6} y={top - 6} width={2} height={height + 12} rx={1} />
        <Rect x={index * 18.5 + 1.5} y={top} width={11} height={height} rx={2.5} />
      </G>
    ))}
    <Rect y={96} width={68} height={20} rx={10} fill={PANEL} />
    <Rect x={76} y={96} width={68} height={20} rx={10} fill={accentColor} />
    <Path d="M30 104l4 4 4-4" stroke={INK} strokeWidth={2} strokeLinecap="round" fill="none" />
    <Path d="M106 108l4-4 4 4" stroke={PANEL} strokeWidth={2} strokeLinecap="round" fill="none" />
  </>
);

const WatchlistSketch: FC<SketchProps> = ({ accentColor }) =>
  SPARKLINES.map((path, index) => (
    <G key={path} transform={`translate(0 ${index * 33})`}>
      <Rect width={SKETCH_WIDTH} height={28} rx={8} fill={PANEL} />
      <Circle cx={15} cy={14} r={7} fill={accentColor} opacity={1 - index * 0.2} />
      <Rect x={28} y={11} width={36 - (index % 2) * 9} height={6} rx={3} fill={INK} />
      <Path
        d={path}
        transform="translate(85 6)"
        stroke={accentColor}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  ));

const PortfolioSketch: FC<SketchProps> = ({ accentColor }) =>
  [
    { color: PLACEHOLDER, endFraction: 1 },
    { color: INK, endFraction: 0.8 },
    { color: accentColor, endFraction: 0.52 },
  ].map(({ color, endFraction }, index) => (
    <G key={endFraction}>
      <Circle
        cx={72}
        cy={34}
        r={RING_RADIUS}
        transform="rotate(-90 72 34)"
        stroke={color}
        strokeWidth={12}
        strokeDasharray={[RING_LENGTH * endFraction, RING_LENGTH]}
        fill="none"
      />
      <Circle cx={5} cy={113 - index * 16} r={5} fill={color} />
      <Rect
        x={16}
        y={110 - index * 16}
        width={44 + index * 18}
        height={6}
        rx={3}
        fill={PLACEHOLDER}
      />
      <Rect x={122} y={110 - index * 16} width={22} height={6} rx={3} fill={INK} />
    </G>
  ));

const SKETCHES: Record<AppLayout, FC<SketchProps>> = {
  chart: ChartSketch,
  watchlist: WatchlistSketch,
  portfolio: PortfolioSketch,
};

/** The home screen of a white-label app, which is light in both schemes. */
export const AppScreenSketch: FC<SketchProps & { layout: AppLayout }> = ({
  layout,
  accentColor,
}) => {
  const Sketch = SKETCHES[layout];
  return (
    <Svg width={SKETCH_WIDTH} height={SKETCH_HEIGHT}>
      <Sketch accentColor={accentColor} />
    </Svg>
  );
};
