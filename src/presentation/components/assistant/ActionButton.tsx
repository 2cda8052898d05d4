import { CommonActions, useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import type { ReplyAction } from '../../../data/api';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../common';
import { getActionTarget } from './actionTargets';

interface Props {
  action: ReplyAction;
  size: 'large' | 'small';
}

export const ActionButton: FC<Props> = ({ action, size }) => {
  const navigation = useNavigation();
  const target = getActionTarget(action, useAccount().enabledFeatures);
  if (!target) {
    return null;
  }
  // Without `pop`, opening a tab would push a second tab navigator above the chat.
  const options = { pop: target.name === 'Tabs' };
  return (
    <Button
      variant="tinted"
      size={size}
      label={action.label}
      trailingIcon="arrow-right"
      onPress={() =>
        navigation.dispatch(CommonActions.navigate(target.name, target.params, options))
      }
    />
  );
};
