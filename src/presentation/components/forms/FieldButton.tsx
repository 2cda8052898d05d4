import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { Icon, Touchable, type IconName } from '../common';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** An icon action at the end of a field or row. */
export const FieldButton: FC<Props> = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={18} color="textSecondary" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
