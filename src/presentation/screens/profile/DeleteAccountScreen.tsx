import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../../data/api';
import { discardSession } from '../../../data/session/sessionThunks';
import { ReauthenticationStep } from '../../components/auth/ReauthenticationStep';
import { useProtectedSubmit } from '../../components/auth/useProtectedSubmit';
import { ErrorNotice, showToast } from '../../components/common';
import { Checkbox, SubmitButton } from '../../components/forms';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { DeletionConsequences } from '../../components/profile/DeletionConsequences';
import { QueryView } from '../../components/query';
import { RowsSkeleton } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppDispatch } from '../../redux/hooks';

export const DeleteAccountScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useCachedQuery('getDeletionSummary', undefined);
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ defaultValues: { isConfirmed: false } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'isConfirmed',
    rules: { required: t('profile.deletion.confirmationRequired') },
  });
  const { submit, reauthentication } = useProtectedSubmit(form, async () => {
    await deleteAccount().unwrap();
    await dispatch(discardSession({ hasExpired: false }));
    showToast(t('profile.deletion.done'));
  });
  const errorMessage = form.formState.errors.root?.message;

  if (reauthentication) {
    return <ReauthenticationStep {...reauthentication} message={t('profile.deletion.reason')} />;
  }
  return (
    <Screen
      header={<StackHeader title={t('profile.deletion.title')} />}
      // Reauthentication returns to the top of the page, far from the button.
      footer={errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
    >
      <ScreenScrollView queries={[query]}>
        <QueryView query={query} skeleton={<RowsSkeleton count={5} />}>
          {summary => (
            <>
              <DeletionConsequences summary={summary} />
              <Checkbox
                label={t('profile.deletion.confirmation')}
                isChecked={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
              <SubmitButton
                hidesError
                control={form.control}
                variant="danger"
                icon="trash-2"
                label={t('profile.deletion.submit')}
                // A cached summary could omit a payout that is now pending.
                disabled={query.isFetching || query.error !== undefined}
                onPress={submit}
              />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
