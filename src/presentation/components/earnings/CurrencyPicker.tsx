import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, SegmentedControl } from '../common';
import { OptionSheet, useSheet } from '../sheets';

interface Props {
  currencies: string[];
  value: string;
  onChange(currency: string): void;
}

const MAX_SEGMENTS = 2;

/** Renders nothing for a single currency. */
export const CurrencyPicker: FC<Props> = ({ currencies, value, onChange }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t('earnings.currency.title');
  const options = currencies.map(currency => ({ value: currency, label: currency }));
  if (currencies.length < 2) {
    return null;
  }
  if (currencies.length <= MAX_SEGMENTS) {
    return <SegmentedControl label={title} options={options} value={value} onChange={onChange} />;
  }
  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={t('earnings.currency.button', { currency: value })}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};
