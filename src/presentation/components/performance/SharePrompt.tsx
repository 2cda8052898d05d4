import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import type { Link } from '../../../data/api';
import { useShareLinkAction } from '../../hooks/useShareLinkAction';
import { useTheme } from '../../theme';
import { EmptyState } from '../common';

interface Props {
  /** Undefined while they are unknown. */
  links: Link[] | undefined;
  selectedLink: Link | undefined;
}

const BAR_WIDTHS = [180, 132, 88, 52];

const FunnelIllustration: FC = () => {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={104}>
      {BAR_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={(180 - width) / 2}
          y={index * 28}
          width={width}
          height={20}
          rx={7}
          fill={colors.series1}
          fillOpacity={0.12 + index * 0.14}
        />
      ))}
    </Svg>
  );
};

export const SharePrompt: FC<Props> = ({ links, selectedLink }) => {
  const { t } = useTranslation();
  const shareAction = useShareLinkAction(selectedLink?.archived ? undefined : selectedLink);
  const isNeverClicked = (selectedLink ? [selectedLink] : links)?.every(
    link => link.clickCount === 0,
  );
  return (
    <EmptyState
      illustration={<FunnelIllustration />}
      title={t(isNeverClicked ? 'performance.empty.title' : 'performance.empty.quietTitle')}
      message={t(shareAction ? 'performance.empty.message' : 'performance.empty.withoutSharing')}
      action={shareAction}
    />
  );
};
