import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { GetNetworkApiArg } from '../../../data/api';
import { Chip } from '../common';
import { OptionSheet, useSheet } from '../sheets';

/** Spread it into the query's arguments. Empty means commission in the main currency. */
export type SortSelection = Pick<GetNetworkApiArg, 'sort' | 'currency'>;

interface Props {
  /** The currencies of the period's commissions, main one first. */
  currencies: string[];
  value: SortSelection;
  onChange(value: SortSelection): void;
}

const OTHER_SORTS = ['active_clients', 'tier', 'name', 'newest'] as const;

const getSortKey = ({ sort, currency }: SortSelection): string => sort ?? currency ?? 'commission';

/** Currencies cannot be compared, so each has its own commission option. */
export const SortPicker: FC<Props> = ({ currencies, value, onChange }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const commissionChoices =
    currencies.length > 1
      ? currencies.map((currency, index) => ({
          selection: index === 0 ? {} : { currency },
          label: t('network.sort.commissionIn', { currency }),
        }))
      : [{ selection: {}, label: t('network.sort.options.commission') }];
  const options = [
    ...commissionChoices,
    ...OTHER_SORTS.map(sort => ({ selection: { sort }, label: t(`network.sort.options.${sort}`) })),
  ].map(choice => ({ ...choice, value: getSortKey(choice.selection) }));
  const label = t(`network.sort.options.${value.sort ?? 'commission'}`);

  return (
    <>
      <Chip
        icon="arrow-down-wide-narrow"
        label={label}
        accessibilityLabel={t('network.sort.picker', { label })}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('network.sort.title')}
        options={options}
        value={getSortKey(value)}
        onChange={key => onChange(options.find(option => option.value === key)?.selection ?? {})}
      />
    </>
  );
};
