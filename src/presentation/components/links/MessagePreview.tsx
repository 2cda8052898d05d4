import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShareContent } from '../../../domain/shareText';
import { useSharing } from '../../hooks/useSharing';
import { createStyleHook, GAP, radius } from '../../theme';
import { Card, Icon, Row, SegmentedControl, Text } from '../common';

/** Shows, character for character, the message that each channel receives. */
export const MessagePreview: FC<{ content: ShareContent }> = ({ content }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { buildMessage } = useSharing();
  const [channel, setChannel] = useState<'system' | 'sms'>('system');
  return (
    <Card>
      <Row wrap gap={8} justify="space-between">
        <Text role="heading" weight="semiBold">
          {t('links.detail.previewTitle')}
        </Text>
        <SegmentedControl
          label={t('links.detail.previewLabel')}
          options={[
            { value: 'system', label: t('links.detail.previewStandard') },
            { value: 'sms', label: t('links.detail.previewSms') },
          ]}
          value={channel}
          onChange={setChannel}
        />
      </Row>
      <View style={styles.bubble}>
        <Text testID="message-preview" variant="secondary">
          {buildMessage(content, channel)}
        </Text>
      </View>
      <Row gap={6} align="flex-start">
        <Icon name="shield-check" size={15} color="success" />
        <Text variant="caption" color="textSecondary" fill>
          {t('links.detail.previewNote')}
        </Text>
      </Row>
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  bubble: { padding: GAP, borderRadius: radius.input, backgroundColor: colors.background },
}));
