import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import type { DateRange } from '../../../domain/dates';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { useShareLinkAction } from '../../hooks/useShareLinkAction';
import { useTheme } from '../../theme';
import { EmptyState } from '../common';

interface Props {
  period: DateRange;
  hasEverEarned: boolean;
  /** Undefined while the last 12 months are already shown. */
  onShowYear?(): void;
}

const BAR_HEIGHTS = [24, 40, 32, 56, 68, 88];
const ILLUSTRATION_HEIGHT = 88;

const BarsIllustration: FC = () => {
  const { colors } = useTheme();
  return (
    <Svg width={172} height={ILLUSTRATION_HEIGHT}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * 30}
          y={ILLUSTRATION_HEIGHT - height}
          width={22}
          height={height}
          rx={7}
          fill={colors.series1}
          fillOpacity={0.12 + index * 0.085}
        />
      ))}
    </Svg>
  );
};

export const NoEarnings: FC<Props> = ({ period, hasEverEarned, onShowYear }) => {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const shareAction = useShareLinkAction();
  return hasEverEarned ? (
    <EmptyState
      illustration={<BarsIllustration />}
      title={t('earnings.empty.quietTitle')}
      message={t('earnings.empty.quietMessage', { period: getPeriodLabel(period) })}
      action={
        onShowYear
          ? { label: t('earnings.empty.showYear'), variant: 'tinted', onPress: onShowYear }
          : shareAction
      }
    />
  ) : (
    <EmptyState
      illustration={<BarsIllustration />}
      title={t('earnings.empty.title')}
      message={t('earnings.empty.message')}
      action={shareAction}
    />
  );
};
