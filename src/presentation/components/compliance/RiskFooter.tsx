import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../common';

/** The short form of the disclosure. The whole of it opens the full text. */
export const RiskFooter: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('RiskDisclosure')} style={styles.footer}>
      <Icon name="shield-alert" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" fill>
        {`${t('compliance.shortDisclosure')} `}
        <Text variant="caption" weight="semiBold" color="primary">
          {t('compliance.readDisclosure')}
        </Text>
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 10, minHeight: TOUCH_TARGET, paddingHorizontal: 4 },
});
