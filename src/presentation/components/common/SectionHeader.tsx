import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from './Button';
import { Row } from './Flex';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
}

export const SectionHeader: FC<Props> = ({ title, action }) => (
  <Row style={[styles.header, action && styles.withAction]}>
    <Text role="heading" variant="heading" fill>
      {title}
    </Text>
    {action && <TextButton {...action} />}
  </Row>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, marginTop: 4, marginBottom: -2 },
  withAction: { marginTop: -6, marginBottom: -12 },
});
