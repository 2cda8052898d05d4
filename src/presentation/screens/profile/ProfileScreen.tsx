import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountActions } from '../../components/profile/AccountActions';
import { AppearanceSection } from '../../components/profile/AppearanceSection';
import { DetailsSection } from '../../components/profile/DetailsSection';
import { HelpSection } from '../../components/profile/HelpSection';
import { IdentityCard } from '../../components/profile/IdentityCard';
import { ProgrammeSection } from '../../components/profile/ProgrammeSection';
import { SignInSection } from '../../components/profile/SignInSection';
import { useAccount, useAccountQuery } from '../../hooks/useAccount';

export const ProfileScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, emailVerified } = useAccount();
  const accountQuery = useAccountQuery();
  return (
    <Screen header={<StackHeader title={t('profile.title')} />}>
      <ScreenScrollView queries={[accountQuery]} offlineHint={t('profile.offlineHint')}>
        <IdentityCard />
        {email !== '' && !emailVerified && (
          <Notice
            tone="warning"
            icon="mail-warning"
            message={t('profile.verification.prompt')}
            action={{
              label: t('profile.verification.submit'),
              onPress: () => navigation.navigate('VerifyEmail'),
            }}
          />
        )}
        <ProgrammeSection />
        <DetailsSection />
        <NotificationSettings />
        <AppearanceSection />
        <SignInSection />
        <HelpSection />
        <AccountActions />
      </ScreenScrollView>
    </Screen>
  );
};
