import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePartner } from '../../hooks/useAccount';
import { Avatar, Column, Text, Touchable } from '../common';
import { AssistantButton, HeaderRow } from '../layout';

const getDayPart = (hour: number) => (hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening');

export const HomeHeader: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = usePartner();
  return (
    <HeaderRow>
      <Touchable
        aria-label={t('home.openProfile')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.profile}
      >
        <Avatar name={displayName} />
        <Column gap={0} fill>
          <Text variant="secondary" color="textSecondary">
            {t(`home.greeting.${getDayPart(new Date().getHours())}`)}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
        </Column>
      </Touchable>
      <AssistantButton />
    </HeaderRow>
  );
};

const styles = StyleSheet.create({
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
