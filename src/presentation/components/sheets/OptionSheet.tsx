import { View } from 'react-native';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

export interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** The sheet closes first. */
  onChange(value: NoInfer<Value>): void;
}

export const OptionSheet = <Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) => (
  <Sheet {...sheet}>
    <View role="radiogroup" aria-label={sheet.title}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={selectedValue => {
            sheet.onClose();
            onChange(selectedValue);
          }}
        />
      ))}
    </View>
  </Sheet>
);
