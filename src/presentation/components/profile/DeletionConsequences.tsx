import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionSummary, PartnerDeletionSummary } from '../../../data/api';
import { formatMoney, type Money } from '../../../domain/money';
import { Column, IconTile, ListRow, Notice, RowGroup, SectionHeader } from '../common';

const listAmounts = (amounts: Money[]): string => amounts.map(formatMoney).join(', ');

const UnpaidMoneyWarning: FC<{ partner: PartnerDeletionSummary }> = ({ partner }) => {
  const { t } = useTranslation();
  const { pendingPayoutCount, pendingPayoutTotals, unpaidEarnings } = partner;
  return (
    <Column gap={8}>
      {pendingPayoutCount > 0 && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('profile.deletion.pendingPayouts', {
            count: pendingPayoutCount,
            amounts: listAmounts(pendingPayoutTotals),
          })}
          message={t('profile.deletion.pendingPayoutsEffect')}
        />
      )}
      {unpaidEarnings.length > 0 && (
        <Notice
          tone="warning"
          icon="wallet"
          title={t('profile.deletion.unpaidEarnings', { amounts: listAmounts(unpaidEarnings) })}
          message={t('profile.deletion.unpaidEarningsEffect')}
        />
      )}
    </Column>
  );
};

export const DeletionConsequences: FC<{ summary: DeletionSummary }> = ({ summary }) => {
  const { t } = useTranslation();
  const { partner, loginRetentionDays } = summary;
  const hasUnpaidMoney =
    partner !== null && partner.pendingPayoutCount + partner.unpaidEarnings.length > 0;
  return (
    <>
      {hasUnpaidMoney && <UnpaidMoneyWarning partner={partner} />}
      <SectionHeader title={t('profile.deletion.deletedHeading')} />
      <RowGroup>
        {partner && (
          <ListRow
            leading={<IconTile icon="unlink" tone="danger" />}
            title={t('profile.deletion.links', { count: partner.linkCount })}
            subtitle={t('profile.deletion.linksEffect')}
          />
        )}
        {partner && (
          <ListRow
            leading={<IconTile icon="user-round-x" tone="danger" />}
            title={t('profile.deletion.profile')}
            subtitle={t('profile.deletion.profileEffect')}
          />
        )}
        <ListRow
          leading={<IconTile icon="log-out" tone="danger" />}
          title={t(loginRetentionDays ? 'profile.deletion.sessions' : 'profile.deletion.login')}
          subtitle={t('profile.deletion.sessionsEffect')}
        />
      </RowGroup>
      {(partner !== null || loginRetentionDays !== null) && (
        <>
          <SectionHeader title={t('profile.deletion.keptHeading')} />
          <RowGroup>
            {partner && partner.subPartnerCount > 0 && (
              <ListRow
                leading={<IconTile icon="network" tone="neutral" />}
                title={t('profile.deletion.subPartners', { count: partner.subPartnerCount })}
                subtitle={t('profile.deletion.subPartnersEffect')}
              />
            )}
            {partner && (
              <ListRow
                leading={<IconTile icon="receipt-text" tone="neutral" />}
                title={t('profile.deletion.records')}
                subtitle={t('profile.deletion.recordsEffect')}
              />
            )}
            {loginRetentionDays !== null && (
              <ListRow
                leading={<IconTile icon="key-round" tone="neutral" />}
                title={t('profile.deletion.retainedLogin', { dayCount: loginRetentionDays })}
                subtitle={t('profile.deletion.retainedLoginEffect')}
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
};
