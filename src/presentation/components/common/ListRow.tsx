import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, GAP, type ColorName } from '../../theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  ...props
}) => {
  const hasChevron = props.hasChevron ?? (onPress !== undefined && !trailing);
  const content = (
    <>
      {leading}
      <Column gap={0} fill>
        <Text weight="semiBold" color={props.titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={props.disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

/** A label and its value. */
export const DetailRow: FC<{ label: string; value: string; trailing?: ReactNode }> = props => (
  <Row style={styles.detail}>
    <Text color="textSecondary" style={styles.detailLabel}>
      {props.label}
    </Text>
    <Text weight="semiBold" align="right" fill style={styles.detailValue}>
      {props.value}
    </Text>
    {props.trailing}
  </Row>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: GAP,
  },
  detail: { minHeight: CONTROL_HEIGHT },
  detailLabel: { maxWidth: '50%' },
  detailValue: { paddingVertical: GAP },
});
