import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { APP_VERSION } from '../../../constants/app';
import { signOut } from '../../../data/session/sessionThunks';
import { useAppDispatch } from '../../redux/hooks';
import { Button, Column, Text, TextButton } from '../common';
import { ConfirmSheet, useSheet } from '../sheets';

export const AccountActions: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const signOutSheet = useSheet();
  return (
    <Column gap={4} style={styles.actions}>
      <Button
        variant="outline"
        icon="log-out"
        label={t('common.signOut')}
        onPress={signOutSheet.open}
      />
      <TextButton
        color="danger"
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('profile.version', { version: APP_VERSION })}
      </Text>
      <ConfirmSheet
        {...signOutSheet.props}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirm={{ label: t('common.signOut'), onPress: () => dispatch(signOut()) }}
      />
    </Column>
  );
};

const styles = StyleSheet.create({ actions: { marginTop: 12 } });
