import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clearHistory } from '../../../data/assistant/history';
import { useAction } from '../../hooks/useAction';
import { useContactSupport } from '../../hooks/useContactSupport';
import { useAppDispatch, useIsOffline } from '../../redux/hooks';
import { IconButton, IconTile, ListRow, showToast } from '../common';
import { ConfirmSheet, Sheet, useSheet } from '../sheets';

export const ChatMenu: FC<{ hasMessages: boolean }> = ({ hasMessages }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const support = useContactSupport();
  const menu = useSheet();
  const confirmation = useSheet();

  const clearChat = useAction(async () => {
    await dispatch(clearHistory());
    confirmation.close();
    showToast(t('assistant.clear.done'));
  });

  const closeMenuAndRun = (action: () => unknown) => () => {
    menu.close();
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis" label={t('common.moreActions')} onPress={menu.open} />
      <Sheet {...menu.props} title={t('assistant.menu.title')}>
        <View>
          {support && (
            <ListRow
              leading={<IconTile icon="mail" />}
              title={t('common.contactSupport')}
              subtitle={support.email}
              onPress={closeMenuAndRun(support.open)}
            />
          )}
          <ListRow
            leading={<IconTile icon="shield-alert" />}
            title={t('assistant.menu.disclosure')}
            onPress={closeMenuAndRun(() => navigation.navigate('RiskDisclosure'))}
          />
          {hasMessages && (
            <ListRow
              leading={<IconTile icon="trash-2" tone="danger" />}
              title={t('assistant.menu.clear')}
              titleColor="danger"
              subtitle={t(isOffline ? 'assistant.menu.clearOffline' : 'assistant.menu.clearHint')}
              hasChevron={false}
              disabled={isOffline}
              onPress={closeMenuAndRun(confirmation.open)}
            />
          )}
        </View>
      </Sheet>
      <ConfirmSheet
        {...confirmation.props}
        title={t('assistant.clear.title')}
        message={t('assistant.clear.message')}
        confirm={{
          variant: 'danger',
          label: t('assistant.clear.confirm'),
          disabled: isOffline,
          isLoading: clearChat.isRunning,
          onPress: clearChat.run,
        }}
      />
    </>
  );
};
