import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common';
import { OptionSheet, SearchSheet, useSheet } from '../sheets';
import type { LinkChoice } from './useLinkChoice';

const MAX_LINKS_WITHOUT_SEARCH = 8;

/** Renders nothing while there is no choice to make. */
export const LinkChoiceChip: FC<LinkChoice> = ({ link, activeLinks, chooseLink }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (!link || activeLinks.length < 2) {
    return null;
  }
  const sheetProps = {
    ...sheet.props,
    title: t('toolkit.content.chooseLink'),
    options: activeLinks.map(({ id, label, campaign }) => ({
      value: id,
      label,
      description: campaign,
    })),
    value: link.id,
    onChange: chooseLink,
  };
  return (
    <>
      <Chip
        icon="link"
        trailingIcon="chevron-down"
        label={link.label}
        accessibilityLabel={t('toolkit.content.linkChip', { label: link.label })}
        onPress={sheet.open}
      />
      {activeLinks.length > MAX_LINKS_WITHOUT_SEARCH ? (
        <SearchSheet {...sheetProps} searchLabel={t('toolkit.content.searchLinks')} />
      ) : (
        <OptionSheet {...sheetProps} />
      )}
    </>
  );
};
