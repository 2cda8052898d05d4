import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Text } from '../common';

interface Props {
  label: string;
  leading: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export const RadioCard: FC<Props> = ({ label, leading, isSelected, onSelect }) => (
  <Card
    role="radio"
    aria-checked={isSelected}
    aria-label={label}
    isHighlighted={isSelected}
    onPress={onSelect}
    style={[styles.card, isSelected && styles.selected]}
  >
    {leading}
    <Text weight="semiBold" fill>
      {label}
    </Text>
    <Icon
      name={isSelected ? 'circle-check' : 'circle'}
      size={22}
      color={isSelected ? 'primary' : 'controlBorder'}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  selected: { paddingVertical: 9 },
});
