import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../common';

/** Returns a function that replaces a form with the detail screen of the request it created. */
export const useOpenSentRequest = (route: 'WhiteLabelRequest' | 'SponsorshipRequest') => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (request: { id: string }): void => {
    showToast(t('toolkit.requests.sent'));
    navigation.dispatch(StackActions.replace(route, { requestId: request.id }));
  };
};
