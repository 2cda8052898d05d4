import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { Column, TextButton } from '../common';
import { SearchField } from '../forms';
import { HeaderRow } from '../layout';

interface Props {
  value: string;
  onChange(value: string): void;
  onClose(): void;
}

const FocusedInput: FC<TextInputProps> = props => <TextInput {...props} autoFocus />;

/** Replaces the tab's header during a search, so that the results stay above the keyboard. */
export const SearchHeader: FC<Props> = ({ onClose, ...field }) => {
  const { t } = useTranslation();
  useBackHandler(useIsFocused(), onClose);
  return (
    <HeaderRow>
      <Column fill>
        <SearchField {...field} label={t('network.list.search')} Input={FocusedInput} />
      </Column>
      <TextButton label={t('common.cancel')} onPress={onClose} />
    </HeaderRow>
  );
};
