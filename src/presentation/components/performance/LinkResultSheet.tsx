import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkResult } from '../../../data/api';
import { formatMoney, ZERO_MONEY } from '../../../domain/money';
import { formatCount, formatPercent } from '../../../domain/numbers';
import { useFeature } from '../../hooks/useAccount';
import { Button, DetailRow, RowGroup } from '../common';
import { Sheet, type SheetProps } from '../sheets';
import { COUNT_METRICS } from './linkComparison';

interface Props extends Omit<SheetProps, 'title'> {
  link: LinkResult;
  onSeeFunnel(): void;
  onOpenLink(): void;
}

/** A link's exact figures, with its earnings in every currency. */
export const LinkResultSheet: FC<Props> = ({ link, onSeeFunnel, onOpenLink, ...sheet }) => {
  const { t } = useTranslation();
  const canOpenLink = useFeature('link_sharing');
  const earnings = link.earnings.length > 0 ? link.earnings : [ZERO_MONEY];

  const describeCount = (metric: (typeof COUNT_METRICS)[number]) =>
    metric === 'clickCount' || link.clickCount === 0
      ? formatCount(link[metric])
      : t('performance.compare.countWithRate', {
          clientCount: formatCount(link[metric]),
          rate: formatPercent((100 * link[metric]) / link.clickCount),
        });
  const closeBefore = (action: () => void) => () => {
    sheet.onClose();
    action();
  };

  return (
    <Sheet {...sheet} title={link.label}>
      <RowGroup>
        {COUNT_METRICS.map(metric => (
          <DetailRow
            key={metric}
            label={t(`performance.compare.metrics.${metric}`)}
            value={describeCount(metric)}
          />
        ))}
        <DetailRow
          label={t('performance.compare.metrics.earnings')}
          value={earnings.map(formatMoney).join('\n')}
        />
      </RowGroup>
      <Button
        icon="funnel"
        label={t('performance.compare.seeFunnel')}
        onPress={closeBefore(onSeeFunnel)}
      />
      {canOpenLink && (
        <Button
          variant="tinted"
          icon="pencil"
          label={t('performance.compare.openLink')}
          onPress={closeBefore(onOpenLink)}
        />
      )}
    </Sheet>
  );
};
