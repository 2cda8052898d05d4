import { StackActions, useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLimits } from '../../../data/api';
import { Chip, Notice, Row, showToast } from '../../components/common';
import { DiscardGuard, FieldFrame, SubmitButton, TextField } from '../../components/forms';
import { FormScrollView, Screen, StackHeader } from '../../components/layout';
import { usePartner } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useLinkWrites } from '../../hooks/useLinkWrites';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextRules } from '../../hooks/useTextRules';
import { useRouteParams } from '../../navigation/types';

const MAX_SUGGESTED_CAMPAIGNS = 6;

export const LinkFormScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextRules = useTextRules();
  const linkId = useRouteParams<'LinkForm'>()?.linkId;
  const { defaultLink } = usePartner();
  const links = useCachedQuery('listLinks', undefined).data?.results ?? [];
  const link = linkId ? [...links, defaultLink].find(item => item?.id === linkId) : undefined;
  const campaigns = [...new Set(links.flatMap(item => item.campaign ?? []))];

  const { createLink, updateLink } = useLinkWrites();
  const form = useForm({
    defaultValues: { label: link?.label ?? '', campaign: link?.campaign ?? '' },
  });
  const submit = useSubmit(form, async (values, idempotencyKey) => {
    if (linkId) {
      await updateLink(linkId, values);
      showToast(t('links.form.saved'));
      navigation.goBack();
    } else {
      const { id } = await createLink(values, idempotencyKey);
      showToast(t('links.form.created'));
      navigation.dispatch(StackActions.replace('LinkDetail', { linkId: id }));
    }
  });

  return (
    <Screen
      header={<StackHeader title={t(linkId ? 'links.form.editTitle' : 'links.form.createTitle')} />}
      footer={
        <SubmitButton
          control={form.control}
          label={t(linkId ? 'common.save' : 'links.form.create')}
          onPress={submit}
        />
      }
    >
      <FormScrollView>
        {linkId !== undefined && <Notice message={t('links.form.editNote')} />}
        <TextField
          control={form.control}
          name="label"
          rules={getTextRules(requestLimits.NewLinkRequest.label, t('links.form.labelRequired'))}
          label={t('links.form.label')}
          placeholder={t('links.form.labelPlaceholder')}
          hint={t('links.form.labelHint')}
          autoComplete="off"
          autoFocus={!linkId}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('campaign')}
        />
        <TextField
          control={form.control}
          name="campaign"
          rules={getTextRules(requestLimits.NewLinkRequest.campaign)}
          label={t('links.form.campaign')}
          placeholder={t('links.form.campaignPlaceholder')}
          hint={t('links.form.campaignHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {campaigns.length > 0 && (
          <FieldFrame label={t('links.form.recentCampaigns')}>
            <Row wrap gap={6}>
              {campaigns.slice(0, MAX_SUGGESTED_CAMPAIGNS).map(campaign => (
                <Chip
                  key={campaign}
                  icon="tag"
                  label={campaign}
                  onPress={() =>
                    form.setValue('campaign', campaign, { shouldDirty: true, shouldValidate: true })
                  }
                />
              ))}
            </Row>
          </FieldFrame>
        )}
      </FormScrollView>
      <DiscardGuard control={form.control} />
    </Screen>
  );
};
