import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Feature } from '../../../data/api';
import type { PushMessage } from '../../../services/push';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../redux/hooks';
import { showToast } from '../common';

const TARGETS = {
  payout: { tag: 'payouts', feature: undefined },
  white_label_request: { tag: 'whiteLabel', feature: 'white_label', route: 'WhiteLabelRequest' },
  sponsorship_request: { tag: 'sponsorships', feature: 'sponsorship', route: 'SponsorshipRequest' },
} as const;

const findMissingFeature = ({ kind }: PushMessage, enabledFeatures: Feature[]) => {
  const { feature } = TARGETS[kind];
  return feature && !enabledFeatures.includes(feature) ? feature : undefined;
};

/** Refreshes the data that a notification concerns, and opens its screen on a tap. */
export const usePushMessages = (): void => {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { enabledFeatures } = useAccount();
  const [pendingPress, setPendingPress] = useState<PushMessage>();

  const refreshTarget = useEffectEvent(({ kind }: PushMessage) => {
    dispatch(api.util.invalidateTags([TARGETS[kind].tag]));
  });

  const handlePress = useEffectEvent(async (message: PushMessage) => {
    refreshTarget(message);
    if (findMissingFeature(message, enabledFeatures)) {
      // The cached flags may be older than the notification.
      const { data } = await dispatch(
        api.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }),
      );
      const missingFeature = findMissingFeature(message, data?.enabledFeatures ?? []);
      if (missingFeature) {
        showToast(t(`compliance.featureRemoved.${missingFeature}`), 'info');
        return;
      }
    }
    setPendingPress(message);
  });

  useEffect(() => push.subscribeToMessages(message => refreshTarget(message)), [push]);
  useEffect(() => push.subscribeToPresses(message => handlePress(message)), [push]);

  // A feature's route exists only from the render in which the feature is enabled.
  useEffect(() => {
    if (!pendingPress || findMissingFeature(pendingPress, enabledFeatures)) {
      return;
    }
    setPendingPress(undefined);
    // A sheet renders above the navigator, so it would cover the new screen.
    dismissSheets();
    const { kind, targetId } = pendingPress;
    if (kind === 'payout') {
      navigation.navigate('Payout', { payoutId: targetId });
    } else {
      navigation.navigate(TARGETS[kind].route, { requestId: targetId });
    }
  }, [pendingPress, enabledFeatures, navigation, dismissSheets]);
};
