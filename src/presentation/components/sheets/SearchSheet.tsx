import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesSearch } from '../../../utils/text';
import { GUTTER } from '../../theme';
import { Column, Text } from '../common';
import { SearchField } from '../forms/SearchField';
import { OptionRow, type Option } from './OptionRow';
import type { OptionSheetProps } from './OptionSheet';
import { SheetFrame, SheetHeader, useSheetPadding } from './SheetFrame';

type Props<Value> = OptionSheetProps<Value> & { searchLabel: string };

const SNAP_POINTS = ['88%'];

const SearchableOptions = <Value extends string>(props: Props<Value>) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const padding = useSheetPadding();
  const matches = props.options.filter(option =>
    matchesSearch(search, [option.label, option.description ?? null]),
  );
  const selectValue = (value: Value) => {
    props.onClose();
    props.onChange(value);
  };
  return (
    <Column
      role="dialog"
      aria-modal
      aria-label={props.title}
      onAccessibilityEscape={props.onClose}
      gap={4}
      fill
    >
      <Column style={styles.header}>
        <SheetHeader title={props.title} onClose={props.onClose} />
        <SearchField
          label={props.searchLabel}
          value={search}
          onChange={setSearch}
          Input={BottomSheetTextInput}
        />
      </Column>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: Option<Value>) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        initialNumToRender={14}
        renderItem={({ item }: { item: Option<Value> }) => (
          <OptionRow option={item} isSelected={item.value === props.value} onSelect={selectValue} />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('common.noMatches', { search: search.trim() })}
          </Text>
        }
      />
    </Column>
  );
};

/** An `OptionSheet` for long lists. */
export const SearchSheet = <Value extends string>(props: Props<Value>) => (
  <SheetFrame isOpen={props.isOpen} onClose={props.onClose} snapPoints={SNAP_POINTS}>
    <SearchableOptions {...props} />
  </SheetFrame>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  empty: { padding: 24 },
});
