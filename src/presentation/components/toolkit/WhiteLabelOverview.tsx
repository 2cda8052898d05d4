import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppTemplate } from '../../../data/api';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useIsOffline } from '../../redux/hooks';
import { Badge, Button, Column, EmptyState, Row, RowGroup, SectionHeader, Text } from '../common';
import { ScreenScrollView } from '../layout';
import { QueryView } from '../query';
import { ArtworkCard, ArtworkCardsSkeleton } from './ArtworkCard';
import { WhiteLabelRow } from './WhiteLabelRow';

const RECENT_REQUEST_COUNT = 3;

const TemplateCard: FC<{ template: AppTemplate }> = ({ template }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <ArtworkCard imageUrl={template.imageUrl}>
      <Column gap={2}>
        <Text role="heading" variant="heading">
          {template.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {template.description}
        </Text>
      </Column>
      {template.highlights.length > 0 && (
        <Row gap={6} wrap>
          {template.highlights.map((highlight, index) => (
            <Badge key={index} tone="neutral" label={highlight} />
          ))}
        </Row>
      )}
      <Button
        size="small"
        variant="tinted"
        icon="paintbrush"
        label={t('toolkit.whiteLabel.customise')}
        accessibilityLabel={t('toolkit.whiteLabel.customiseLabel', { name: template.name })}
        disabled={isOffline}
        onPress={() => navigation.navigate('WhiteLabelForm', { templateId: template.id })}
      />
    </ArtworkCard>
  );
};

export const WhiteLabelOverview: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCachedQuery('getAppCatalogue', undefined);
  const requests = useCachedQuery('listWhiteLabelRequests', {});
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('WhiteLabelRequests'),
  };

  return (
    <ScreenScrollView
      queries={[catalogue, requests]}
      offlineHint={t('toolkit.requests.offlineHint')}
    >
      <QueryView
        query={requests}
        skeleton={null}
        hidesError={!catalogue.data}
        isEmpty={({ results }) => results.length === 0}
      >
        {({ results }) => (
          <>
            <SectionHeader
              title={t('toolkit.requests.yours')}
              action={results.length > RECENT_REQUEST_COUNT ? seeAll : undefined}
            />
            <RowGroup>
              {results.slice(0, RECENT_REQUEST_COUNT).map(request => (
                <WhiteLabelRow key={request.id} request={request} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
      <QueryView
        query={catalogue}
        skeleton={<ArtworkCardsSkeleton />}
        isEmpty={({ results }) => results.length === 0}
        empty={
          <EmptyState
            icon="smartphone"
            title={t('toolkit.whiteLabel.emptyTitle')}
            message={t('toolkit.whiteLabel.emptyMessage')}
            action={{ label: t('common.retry'), variant: 'tinted', onPress: catalogue.refetch }}
          />
        }
      >
        {({ results }) => (
          <>
            <Column gap={4}>
              <SectionHeader title={t('toolkit.whiteLabel.catalogue')} />
              <Text variant="secondary" color="textSecondary" style={styles.intro}>
                {t('toolkit.whiteLabel.intro')}
              </Text>
            </Column>
            {results.map(template => (
              <TemplateCard key={template.id} template={template} />
            ))}
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({ intro: { paddingHorizontal: 4 } });
