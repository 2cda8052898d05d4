import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { createStyleHook, radius } from '../../theme';
import { ProviderMark } from '../auth/ProviderMark';
import { Badge, IconTile, ListRow, RowGroup, SectionHeader } from '../common';

export const SignInSection: FC = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { email, emailVerified, hasPassword, providers } = useAccount();
  return (
    <>
      <SectionHeader title={t('profile.sections.signIn')} />
      <RowGroup>
        {providers.map(provider => (
          <ListRow
            key={provider}
            leading={
              <View style={styles.mark}>
                <ProviderMark provider={provider} />
              </View>
            }
            title={t(`auth.providers.${provider}`)}
            trailing={<Badge tone="success" label={t('profile.connected')} />}
          />
        ))}
        {hasPassword && (
          <ListRow
            leading={<IconTile icon="key-round" tone="neutral" />}
            title={t('profile.password.change')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        {/* Adding a password is a reset, which would unlink the provider of an unverified email. */}
        {!hasPassword && emailVerified && (
          <ListRow
            leading={<IconTile icon="key-round" tone="neutral" />}
            title={t('auth.reset.firstTitle')}
            subtitle={t('profile.password.addHint')}
            onPress={() => navigation.navigate('PasswordReset', { email })}
          />
        )}
      </RowGroup>
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  mark: { padding: 10, borderRadius: radius.input, backgroundColor: colors.muted },
}));
