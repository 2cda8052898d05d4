import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, TONES, useTheme, type Tone } from '../../theme';
import { TextButton } from './Button';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  /** A bold lead-in on the same line. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void; disabled?: boolean };
}

export const Notice: FC<Props> = ({ message, title, tone = 'primary', icon = 'info', action }) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const textColor = tone === 'primary' || tone === 'neutral' ? 'text' : foreground;
  return (
    <Row
      gap={10}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="secondary" color={textColor} fill style={styles.message}>
        {title !== undefined && (
          <Text variant="secondary" weight="semiBold" color={textColor}>{`${title} `}</Text>
        )}
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} color={tone === 'neutral' ? 'primary' : foreground} />
        </View>
      )}
    </Row>
  );
};

export const ErrorNotice: FC<{ message: string }> = ({ message }) => {
  useAnnouncement(message);
  return <Notice tone="danger" icon="circle-alert" message={message} />;
};

export const OfflineNotice: FC<{ message: string }> = ({ message }) => {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon="wifi-off" title={t('common.offline.title')} message={message} />
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, borderRadius: radius.input },
  message: { paddingVertical: 11 },
  // With large system text, the action would otherwise leave the message no width.
  action: { maxWidth: '45%' },
});
