import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, GAP } from '../../theme';
import { Column, Icon, Text, Touchable } from '../common';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
}

interface Props<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect(value: Value): void;
}

export const OptionRow = <Value,>({ option, isSelected, onSelect }: Props<Value>) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={() => onSelect(option.value)}
    style={styles.row}
  >
    <Column gap={0} fill>
      <Text weight={isSelected ? 'semiBold' : 'regular'} color={isSelected ? 'primary' : 'text'}>
        {option.label}
      </Text>
      {option.description ? (
        <Text variant="secondary" color="textSecondary">
          {option.description}
        </Text>
      ) : null}
    </Column>
    {isSelected && <Icon name="check" color="primary" />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 6,
    paddingRight: GAP,
  },
});
