import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RISK_DISCLOSURE_VERSION } from '../../constants/app';
import { addDays } from '../../domain/dates';
import {
  buildChannelUrl,
  buildShareMessage,
  selectCurrentWarning,
  type ShareChannel,
  type ShareContent,
  type WarningText,
} from '../../domain/shareText';
import { useAccount, useAccountQuery, usePartner } from './useAccount';
import { useAction } from './useAction';
import { useCopy } from './useCopy';
import { useServices } from './useServices';

const DAY_MS = 24 * 60 * 60 * 1000;

interface Sharing {
  warning: WarningText;
  needsAcknowledgement: boolean;
  /** Runs `action`, or opens the disclosure while its bundled version is unacknowledged. */
  runIfAcknowledged(action: () => unknown): void;
  buildMessage(content: ShareContent, channel?: ShareChannel): string;
  getLinkContent(link: { url: string }): ShareContent;
  shareMessage(content: ShareContent, channel?: ShareChannel): void;
  /** Copies the bare URL. */
  copyLink(link: { url: string }): void;
}

/** Everything that a partner publishes goes through this hook. */
export const useSharing = (): Sharing => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const copy = useCopy();
  const { riskWarning, programme } = useAccount();
  const { fetchedAt = Date.now() } = useAccountQuery();
  const needsAcknowledgement = usePartner().riskDisclosureVersion < RISK_DISCLOSURE_VERSION;

  const daysSinceFetch = Math.round((Date.now() - fetchedAt) / DAY_MS);
  const warning = selectCurrentWarning(riskWarning, addDays(programme.currentDate, daysSinceFetch));

  const runIfAcknowledged: Sharing['runIfAcknowledged'] = action =>
    needsAcknowledgement ? navigation.navigate('RiskDisclosure') : action();

  const buildMessage: Sharing['buildMessage'] = (content, channel = 'system') =>
    buildShareMessage(content, {
      affiliateLabel: t('compliance.affiliateLabel'),
      warning,
      channel,
    });

  const send = useAction(async (content: ShareContent, channel: ShareChannel) => {
    const draft = {
      message: buildMessage(content, channel),
      subject: t('compliance.emailSubject'),
    };
    if (channel === 'system') {
      return share.shareText(draft);
    }
    const url = buildChannelUrl(channel, { ...draft, isIos: Platform.OS === 'ios' });
    return share.openUrl(url).catch(() => share.shareText(draft));
  });

  return {
    warning,
    needsAcknowledgement,
    runIfAcknowledged,
    buildMessage,
    getLinkContent: ({ url }) => ({ text: t('links.shareText'), url }),
    shareMessage: (content, channel = 'system') =>
      runIfAcknowledged(() => send.run(content, channel)),
    copyLink: ({ url }) => runIfAcknowledged(() => copy(url, t('links.copied'))),
  };
};
