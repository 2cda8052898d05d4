import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RequestStatus } from '../../../domain/requestTimeline';
import { GAP } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../common';
import { RequestBadge } from './RequestProgress';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  status: RequestStatus;
  onPress(): void;
}

/** The badge shares the second line, so that a long title has the row's full width. */
export const RequestRow: FC<Props> = ({ leading, title, subtitle, status, onPress }) => (
  <Touchable onPress={onPress} style={styles.row}>
    {leading}
    <Column gap={3} fill>
      <Text weight="semiBold" numberOfLines={2}>
        {title}
      </Text>
      <Row gap={8} wrap>
        <RequestBadge status={status} />
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </Row>
    </Column>
    <Icon name="chevron-right" size={18} color="textSecondary" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
});
