import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLinks, type LinkFilter } from '../../../domain/linkList';
import { getItemId } from '../../../utils/getItemId';
import { Button, EmptyState } from '../../components/common';
import { Screen, ScreenList, TabHeader } from '../../components/layout';
import { LinkCard } from '../../components/links/LinkCard';
import { LinkFilters } from '../../components/links/LinkFilters';
import { CardsSkeleton } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useSharing } from '../../hooks/useSharing';
import { useIsOffline } from '../../redux/hooks';

export const LinksScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { copyLink } = useSharing();
  const query = useCachedQuery('listLinks', undefined);
  const [filter, setFilter] = useState<LinkFilter>({ search: '', archived: false, sort: 'clicks' });
  const changeFilter = (changes: Partial<LinkFilter>) => setFilter({ ...filter, ...changes });
  const links = useMemo(() => selectLinks(query.data?.results ?? [], filter), [query.data, filter]);
  const search = filter.search.trim();
  const newLinkButton = {
    icon: 'plus',
    disabled: isOffline,
    onPress: () => navigation.navigate('LinkForm'),
  } as const;

  return (
    <Screen
      header={
        <TabHeader title={t('links.title')}>
          <Button {...newLinkButton} size="small" label={t('links.newLink')} />
        </TabHeader>
      }
    >
      <ScreenList
        query={query}
        offlineHint={t('links.offlineHint')}
        layout="cards"
        items={links}
        getItemKey={getItemId}
        renderItem={link => <LinkCard link={link} onCopy={copyLink} />}
        header={<LinkFilters filter={filter} onChange={changeFilter} />}
        skeleton={<CardsSkeleton />}
        empty={
          search === '' ? (
            <EmptyState
              icon="archive"
              title={t('links.noArchived.title')}
              message={t('links.noArchived.message')}
              action={{
                variant: 'tinted',
                label: t('links.noArchived.action'),
                onPress: () => changeFilter({ archived: false }),
              }}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('links.noMatches.title')}
              message={t(`links.noMatches.${filter.archived ? 'archived' : 'active'}`, { search })}
              action={{
                variant: 'tinted',
                label: t('common.clearSearch'),
                onPress: () => changeFilter({ search: '' }),
              }}
            />
          )
        }
        footer={
          query.data?.results.length === 1 &&
          links.length === 1 && (
            <EmptyState
              icon="split"
              title={t('links.tip.title')}
              message={t('links.tip.message')}
              action={{ ...newLinkButton, variant: 'tinted', label: t('links.tip.action') }}
            />
          )
        }
      />
    </Screen>
  );
};
