import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SubPartner } from '../../../data/api';
import { formatMoney, ZERO_MONEY } from '../../../domain/money';
import { formatCount } from '../../../domain/numbers';
import { GAP } from '../../theme';
import { Avatar, Column, Icon, Row, Text, Touchable } from '../common';

interface Props {
  subPartner: SubPartner;
  onPress(): void;
}

export const SubPartnerRow: FC<Props> = ({ subPartner, onPress }) => {
  const { t } = useTranslation();
  const { displayName, tier, activeClientCount, commissions } = subPartner;
  return (
    <Touchable testID="sub-partner" onPress={onPress} style={styles.row}>
      <Avatar name={displayName} variant="tinted" size={36} />
      <Row fill wrap gap={4} justify="flex-end">
        <Column gap={0} style={styles.identity}>
          <Text weight="semiBold">{displayName}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('network.list.subtitle', {
              tier: t(`common.tierNames.${tier}`),
              count: activeClientCount,
              formattedCount: formatCount(activeClientCount),
            })}
          </Text>
        </Column>
        <Column gap={0} align="flex-end">
          {(commissions.length > 0 ? commissions : [ZERO_MONEY]).map(money => (
            <Text key={money.currency} weight="semiBold">
              {formatMoney(money)}
            </Text>
          ))}
        </Column>
      </Row>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: GAP },
  // Amounts that would leave the name less room than this wrap below it.
  identity: { flexGrow: 1, flexBasis: 130 },
});
