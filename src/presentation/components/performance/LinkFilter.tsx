import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Link } from '../../../data/api';
import { Chip } from '../common';
import { SearchSheet, useSheet } from '../sheets';

interface Props {
  links: Link[];
  /** Undefined selects all links. */
  linkId: string | undefined;
  onChange(linkId: string | undefined): void;
}

const ALL_LINKS = 'all';

export const LinkFilter: FC<Props> = ({ links, linkId, onChange }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const label = t(linkId ? 'performance.linkFilter.one' : 'performance.linkFilter.all');
  const linkOptions = [...links]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(link => ({
      value: link.id,
      label: link.label,
      description: [link.campaign, link.archived && t('performance.linkFilter.archived')]
        .filter(Boolean)
        .join(' · '),
    }));
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('performance.linkFilter.button', { label })}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <SearchSheet
        {...sheet.props}
        title={t('performance.linkFilter.title')}
        searchLabel={t('performance.linkFilter.search')}
        options={[{ value: ALL_LINKS, label: t('performance.linkFilter.all') }, ...linkOptions]}
        value={linkId ?? ALL_LINKS}
        onChange={value => onChange(value === ALL_LINKS ? undefined : value)}
      />
    </>
  );
};
