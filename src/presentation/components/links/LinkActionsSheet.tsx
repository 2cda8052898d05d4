import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LinkSummary, PatchedLinkChangesRequest } from '../../../data/api';
import { useIsOffline } from '../../redux/hooks';
import { IconTile, ListRow, OfflineNotice } from '../common';
import { Sheet, type SheetProps } from '../sheets';

interface Props extends Omit<SheetProps, 'title'> {
  link: LinkSummary;
  onChange(changes: PatchedLinkChangesRequest, confirmation: string): void;
}

export const LinkActionsSheet: FC<Props> = ({ link, onChange, ...sheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getRowProps = (action: () => void) => ({
    hasChevron: false,
    disabled: isOffline,
    onPress: () => {
      sheet.onClose();
      action();
    },
  });

  return (
    <Sheet {...sheet} title={link.label}>
      {isOffline && <OfflineNotice message={t('links.actions.offline')} />}
      <View>
        <ListRow
          {...getRowProps(() => navigation.navigate('LinkForm', { linkId: link.id }))}
          leading={<IconTile icon="pencil" />}
          title={t('links.actions.edit')}
        />
        {!link.archived && !link.isDefault && (
          <ListRow
            {...getRowProps(() => onChange({ isDefault: true }, t('links.actions.madeDefault')))}
            leading={<IconTile icon="star" />}
            title={t('links.actions.makeDefault')}
            subtitle={t('links.actions.makeDefaultHint')}
          />
        )}
        {!link.archived && (
          <ListRow
            {...(link.isDefault
              ? {}
              : getRowProps(() => onChange({ archived: true }, t('links.actions.archived'))))}
            leading={<IconTile icon="archive" tone={link.isDefault ? 'neutral' : 'warning'} />}
            title={t('links.actions.archive')}
            titleColor={link.isDefault ? 'textSecondary' : 'text'}
            subtitle={t(
              link.isDefault ? 'links.actions.archiveBlocked' : 'links.actions.archiveHint',
            )}
          />
        )}
      </View>
    </Sheet>
  );
};
