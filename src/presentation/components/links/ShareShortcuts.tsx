import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShareContent } from '../../../domain/shareText';
import { useSharing } from '../../hooks/useSharing';
import { CONTROL_HEIGHT, createStyleHook } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';

const CHANNELS = [
  { channel: 'whatsapp', icon: 'message-circle' },
  { channel: 'telegram', icon: 'send' },
  { channel: 'sms', icon: 'message-square' },
  { channel: 'email', icon: 'mail' },
] as const;

export const ShareShortcuts: FC<{ content: ShareContent }> = ({ content }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareMessage } = useSharing();
  return (
    <Row gap={4} align="flex-start">
      {CHANNELS.map(({ channel, icon }) => (
        <Touchable
          key={channel}
          onPress={() => shareMessage(content, channel)}
          style={styles.shortcut}
        >
          <View style={styles.circle}>
            <Icon name={icon} size={22} />
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {t(`links.channels.${channel}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = createStyleHook(colors => ({
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 2 },
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
