import type { FC, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Image, Rect, Text } from 'react-native-svg';
import { wrapText } from '../../../domain/wrapText';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { brandColors, createStyleHook, fonts, radius } from '../../theme';
import { ARTWORK_ASPECT_RATIO } from './ArtworkCard';

interface Props {
  ref: Ref<Svg>;
  /** Undefined while the artwork downloads. */
  artworkUri: string | undefined;
  url: string;
  warning: string;
}

const WIDTH = 600;
const ARTWORK_HEIGHT = WIDTH / ARTWORK_ASPECT_RATIO;
const MARGIN = 24;
const FONT_SIZE = 18;
const LINE_HEIGHT = 25;
const MAX_LINE_LENGTH = 54;

/** The artwork above the ad label, the link and the warning. It is exported as shown. */
export const ShareImage: FC<Props> = ({ ref, artworkUri, url, warning }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const linkLines = wrapText(`${t('compliance.affiliateLabel')} ${url}`, MAX_LINE_LENGTH);
  const lines = [...linkLines, ...wrapText(warning, MAX_LINE_LENGTH)];
  const height = ARTWORK_HEIGHT + lines.length * LINE_HEIGHT + 1.5 * MARGIN;
  return (
    <View accessible role="img" aria-label={t('toolkit.content.imagePreview')} style={styles.frame}>
      <View onLayout={handleLayout} style={{ aspectRatio: WIDTH / height }}>
        <Svg
          ref={ref}
          width={width}
          height={(width * height) / WIDTH}
          viewBox={`0 0 ${WIDTH} ${height}`}
        >
          <Rect width={WIDTH} height={height} fill={brandColors.qrBackground} />
          {artworkUri !== undefined && (
            <Image
              href={artworkUri}
              width={WIDTH}
              height={ARTWORK_HEIGHT}
              preserveAspectRatio="xMidYMid slice"
            />
          )}
          {lines.map((line, index) => (
            <Text
              key={index}
              x={MARGIN}
              y={ARTWORK_HEIGHT + MARGIN / 2 + (index + 1) * LINE_HEIGHT}
              fontFamily={`${index < linkLines.length ? fonts.semiBold : fonts.regular}, sans-serif`}
              fontSize={FONT_SIZE}
              fill={index < linkLines.length ? brandColors.gradient[1] : brandColors.qrForeground}
            >
              {line}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  frame: {
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
