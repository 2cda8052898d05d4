import type { FC, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { wrapText } from '../../../domain/wrapText';
import { brandColors, fonts } from '../../theme';

interface Props {
  ref: Ref<Svg>;
  url: string;
  affiliateLabel: string;
  warning: string;
}

const WIDTH = 600;
/** The smallest QR code has 21 modules, so this margin is always at least 4 modules wide. */
const MARGIN = 84;
const CODE_SIZE = WIDTH - 2 * MARGIN;
const FONT_SIZE = 18;
const LINE_HEIGHT = 26;
const COLUMN_COUNT = 46;

/**
 * The picture that is saved or shared: the code, with the ad label, the link and the warning
 * printed under it. It is clipped to one point, because Android exports only a drawn view.
 */
export const QrImage: FC<Props> = ({ ref, url, affiliateLabel, warning }) => {
  const buildLines = (text: string, font: string) =>
    wrapText(text, COLUMN_COUNT).map(line => ({ line, font }));
  const lines = [
    ...buildLines(affiliateLabel, fonts.bold),
    ...buildLines(url, fonts.bold),
    { line: '', font: fonts.regular },
    ...buildLines(warning, fonts.regular),
  ];
  const height = WIDTH + (lines.length + 2) * LINE_HEIGHT;
  return (
    <View aria-hidden collapsable={false} style={styles.clip}>
      <View style={{ width: WIDTH, height }}>
        <Svg
          ref={ref}
          testID="qr-export"
          width={WIDTH}
          height={height}
          viewBox={`0 0 ${WIDTH} ${height}`}
        >
          <Rect width={WIDTH} height={height} fill={brandColors.qrBackground} />
          <G transform={`translate(${MARGIN} ${MARGIN})`}>
            <QRCode value={url} size={CODE_SIZE} color={brandColors.qrForeground} />
          </G>
          {lines.map(({ line, font }, index) => (
            <Text
              key={index}
              x={WIDTH / 2}
              y={WIDTH + FONT_SIZE + index * LINE_HEIGHT}
              textAnchor="middle"
              fontFamily={`${font}, sans-serif`}
              fontSize={FONT_SIZE}
              fill={brandColors.qrForeground}
            >
              {line}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
});
