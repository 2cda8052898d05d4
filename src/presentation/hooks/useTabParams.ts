import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useRouteParams, type TabParamList } from '../navigation/types';

type Params<Name extends keyof TabParamList> = Partial<NonNullable<TabParamList[Name]>>;

/** Keeps a tab's filters in its route params, so that navigating to the tab replaces them. */
export const useTabParams = <Name extends keyof TabParamList>(): [
  Params<Name>,
  (changes: Params<Name>) => void,
] => {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useRouteParams<Name>() ?? {};
  return [params, changes => navigation.setParams(changes)];
};
