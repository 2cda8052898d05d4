import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets';

/** Asks before leaving a screen whose form has unsent changes. Leaving during a submit is free. */
export const DiscardGuard = <Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setPendingAction(data.action));

  const discardChanges = () => {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  };

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      cancelLabel={t('common.discard.cancel')}
      confirm={{ label: t('common.discard.confirm'), variant: 'danger', onPress: discardChanges }}
    />
  );
};
