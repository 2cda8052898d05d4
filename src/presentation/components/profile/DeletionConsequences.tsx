import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionSummary, PartnerDeletionSummary } from '../../../data/api';
import { formatMoneyList } from '../../../domain/money';
import { IconTile, ListRow, Notice, RowGroup, SectionHeader } from '../common';

const DeletionWarnings: FC<{ partner: PartnerDeletionSummary }> = ({ partner }) => {
  const { t } = useTranslation();
  const { pendingPayoutCount, pendingPayoutTotals, subPartnerCount, unpaidEarnings } = partner;
  return (
    <>
      {pendingPayoutCount > 0 && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('profile.deletion.pendingPayouts', {
            count: pendingPayoutCount,
            amounts: formatMoneyList(pendingPayoutTotals),
          })}
          message={t('profile.deletion.pendingPayoutsEffect')}
        />
      )}
      {unpaidEarnings.length > 0 && (
        <Notice
          tone="warning"
          icon="wallet"
          title={t('profile.deletion.unpaidEarnings', { amounts: formatMoneyList(unpaidEarnings) })}
          message={t('profile.deletion.unpaidEarningsEffect')}
        />
      )}
      {subPartnerCount > 0 && (
        <Notice
          icon="network"
          title={t('profile.deletion.subPartners', { count: subPartnerCount })}
          message={t('profile.deletion.subPartnersEffect')}
        />
      )}
    </>
  );
};

export const DeletionConsequences: FC<{ summary: DeletionSummary }> = ({ summary }) => {
  const { t } = useTranslation();
  const { partner, loginRetentionDays } = summary;
  return (
    <>
      {partner && <DeletionWarnings partner={partner} />}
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
