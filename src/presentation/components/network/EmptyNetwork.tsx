import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import type { Invite } from '../../../data/api';
import { usePartner } from '../../hooks/useAccount';
import { useTheme } from '../../theme';
import { Avatar, Column, EmptyState, IconTile, Row } from '../common';
import { useInviteActions } from './useInviteActions';

/** The master above three vacant sub-partner positions. */
const NetworkIllustration: FC = () => {
  const { displayName } = usePartner();
  const { colors } = useTheme();
  return (
    <Column align="center" gap={4}>
      <Avatar name={displayName} size={48} />
      <Svg width={140} height={32}>
        <Path
          d="M70 1v30M70 1C70 24 2 8 2 31M70 1c0 23 68 7 68 30"
          fill="none"
          stroke={colors.controlBorder}
          strokeWidth={1.5}
          strokeDasharray="2 5"
          strokeLinecap="round"
        />
      </Svg>
      <Row gap={24}>
        {[0, 1, 2].map(index => (
          <IconTile key={index} icon="user-plus" size={44} isRound />
        ))}
      </Row>
    </Column>
  );
};

export const EmptyNetwork: FC<{ invite: Invite | null }> = ({ invite }) => {
  const { t } = useTranslation();
  const { shareInvite } = useInviteActions();
  return (
    <EmptyState
      illustration={<NetworkIllustration />}
      title={t('network.empty.title')}
      message={t('network.empty.message')}
      action={
        invite
          ? {
              label: t('network.empty.action'),
              variant: 'tinted',
              icon: 'share-2',
              onPress: () => shareInvite(invite),
            }
          : undefined
      }
    />
  );
};
