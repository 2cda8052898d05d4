import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupBy } from '../../../data/api';
import { SegmentedControl } from '../common';

const GROUPINGS: GroupBy[] = ['type', 'platform', 'link', 'period'];

export const GroupByTabs: FC<{ value: GroupBy; onChange(value: GroupBy): void }> = props => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('earnings.groupByLabel')}
      options={GROUPINGS.map(value => ({ value, label: t(`earnings.groupBy.${value}`) }))}
    />
  );
};
