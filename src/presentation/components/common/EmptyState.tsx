import type { ComponentProps, FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows what will appear, in place of `icon`. */
  illustration?: ReactNode;
  action?: ComponentProps<typeof Button>;
}

export const EmptyState: FC<Props> = ({ title, message, icon, tone, illustration, action }) => (
  <Card style={styles.card}>
    <Column align="center" gap={6}>
      <Column aria-hidden align="center" style={styles.illustration}>
        {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={64} isRound />)}
      </Column>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
    {action && <Button {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 18, paddingHorizontal: 24, paddingTop: 32, paddingBottom: 28 },
  illustration: { alignSelf: 'stretch', marginBottom: 12 },
});
