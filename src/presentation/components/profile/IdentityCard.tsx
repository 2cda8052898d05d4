import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../utils/text';
import { useAccount, usePartner } from '../../hooks/useAccount';
import { brandColors, radius } from '../../theme';
import { Column, GradientCard, Row, Text } from '../common';

export const IdentityCard: FC = () => {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { displayName, role, tier } = usePartner();
  return (
    <GradientCard>
      <Row gap={14}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="metric" color="onGradient" allowFontScaling={false}>
            {getInitials(displayName)}
          </Text>
        </View>
        <Column gap={2} fill>
          <Text variant="metric" color="onGradient" numberOfLines={2}>
            {displayName}
          </Text>
          {email !== '' && (
            <Text variant="secondary" color="onGradientSecondary">
              {email}
            </Text>
          )}
          <View style={styles.role}>
            <Text variant="caption" weight="semiBold" color="onGradient">
              {t(`profile.roles.${role}`, { tier: t(`common.tierNames.${tier}`) })}
            </Text>
          </View>
        </Column>
      </Row>
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.gradientOverlay,
  },
  role: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: brandColors.gradientOverlay,
  },
});
