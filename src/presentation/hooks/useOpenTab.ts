import { CommonActions, useNavigation } from '@react-navigation/native';
import type { TabParamList } from '../navigation/types';

/** Returns a function that shows a tab, closing the screens above the tab bar. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return <Name extends keyof TabParamList>(screen: Name, params?: TabParamList[Name]): void =>
    navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
};
