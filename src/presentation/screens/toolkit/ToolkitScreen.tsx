import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common';
import { Screen, TabHeader } from '../../components/layout';
import { ContentFeed } from '../../components/toolkit/ContentFeed';
import { SponsorshipOverview } from '../../components/toolkit/SponsorshipOverview';
import { WhiteLabelOverview } from '../../components/toolkit/WhiteLabelOverview';
import { useAccount } from '../../hooks/useAccount';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRouteParams } from '../../navigation/types';
import { GUTTER } from '../../theme';

export const TOOLKIT_PARTS = ['content_feed', 'white_label', 'sponsorship'] as const;
export type ToolkitPart = (typeof TOOLKIT_PARTS)[number];

export const ToolkitScreen: FC = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { enabledFeatures } = useAccount();
  const requestedPart = useRouteParams<'Toolkit'>()?.part;
  const parts = TOOLKIT_PARTS.filter(part => enabledFeatures.includes(part));
  const selectedPart = parts.find(part => part === requestedPart) ?? parts[0];

  return (
    <Screen header={<TabHeader title={t('common.tabs.Toolkit')} />}>
      {parts.length > 1 && (
        <View style={styles.parts}>
          <SegmentedControl
            label={t('toolkit.partsLabel')}
            options={parts.map(part => ({ value: part, label: t(`toolkit.parts.${part}`) }))}
            value={selectedPart}
            onChange={part => openTab('Toolkit', { part })}
          />
        </View>
      )}
      {selectedPart === 'content_feed' && <ContentFeed />}
      {selectedPart === 'white_label' && <WhiteLabelOverview />}
      {selectedPart === 'sponsorship' && <SponsorshipOverview />}
    </Screen>
  );
};

const styles = StyleSheet.create({ parts: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
