import { useTranslation } from 'react-i18next';
import type { Invite } from '../../../data/api';
import { useCopy } from '../../hooks/useCopy';
import { useSharing } from '../../hooks/useSharing';

interface InviteActions {
  copyCode(invite: Invite): void;
  shareInvite(invite: Invite): void;
}

export const useInviteActions = (): InviteActions => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { runIfAcknowledged, shareMessage } = useSharing();
  return {
    copyCode: ({ code }) => runIfAcknowledged(() => copy(code, t('network.invite.copied'))),
    shareInvite: ({ code, url }) =>
      shareMessage({ text: t('network.invite.shareText', { code }), url }),
  };
};
