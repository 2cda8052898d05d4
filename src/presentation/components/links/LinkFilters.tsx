import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_SORTS, type LinkFilter } from '../../../domain/linkList';
import { Chip, Column, Row } from '../common';
import { SearchField } from '../forms';
import { OptionSheet, useSheet } from '../sheets';

interface Props {
  filter: LinkFilter;
  onChange(changes: Partial<LinkFilter>): void;
}

export const LinkFilters: FC<Props> = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const sortSheet = useSheet();
  const sortLabel = t(`links.sort.${filter.sort}`);
  return (
    <Column gap={8}>
      <SearchField
        label={t('links.search')}
        value={filter.search}
        onChange={search => onChange({ search })}
      />
      <Row gap={6} justify="space-between">
        <Row role="radiogroup" aria-label={t('links.filterLabel')} gap={6}>
          <Chip
            label={t('links.active')}
            isSelected={!filter.archived}
            onPress={() => onChange({ archived: false })}
          />
          <Chip
            label={t('links.archived')}
            isSelected={filter.archived}
            onPress={() => onChange({ archived: true })}
          />
        </Row>
        <Chip
          icon="arrow-down-up"
          label={sortLabel}
          accessibilityLabel={t('links.sort.button', { label: sortLabel })}
          onPress={sortSheet.open}
        />
      </Row>
      <OptionSheet
        {...sortSheet.props}
        title={t('links.sort.title')}
        options={LINK_SORTS.map(value => ({ value, label: t(`links.sort.${value}`) }))}
        value={filter.sort}
        onChange={sort => onChange({ sort })}
      />
    </Column>
  );
};
