import { useNavigation } from '@react-navigation/native';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFeature } from '../../hooks/useAccount';
import { GUTTER, TOUCH_TARGET } from '../../theme';
import { IconButton, Row, Text } from '../common';

export const HeaderRow: FC<PropsWithChildren> = ({ children }) => (
  <Row gap={8} style={styles.row}>
    {children}
  </Row>
);

export const AssistantButton: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAssistant = useFeature('assistant');
  return (
    hasAssistant && (
      <IconButton
        variant="tinted"
        icon="sparkles"
        label={t('common.openAssistant')}
        onPress={() => navigation.navigate('Assistant')}
      />
    )
  );
};

/** Above this system text scale, a tab's title leaves its actions too little width. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

/** `children` are actions, shown before the assistant button, or on a second row with large text. */
export const TabHeader: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => {
  const { fontScale } = useWindowDimensions();
  const isSingleRow = fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <>
      <HeaderRow>
        <Text role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </Text>
        {isSingleRow && children}
        <AssistantButton />
      </HeaderRow>
      {!isSingleRow && children ? <Row style={styles.actionRow}>{children}</Row> : null}
    </>
  );
};

/** `children` are actions, shown after the title. */
export const StackHeader: FC<PropsWithChildren<{ title?: string }>> = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Text
        role={title ? 'heading' : undefined}
        variant="heading"
        numberOfLines={2}
        fill
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + 18,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 10,
  },
  actionRow: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
  stackTitle: { minWidth: '25%', marginLeft: 4, fontSize: 18, lineHeight: 22 },
});
