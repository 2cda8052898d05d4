import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../forms';

export const AcknowledgementField = <Values extends { isAcknowledged: boolean }>(props: {
  control: Control<Values>;
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: props.control,
    name: 'isAcknowledged' as FieldPath<Values>,
    rules: { required: t('compliance.disclosure.acknowledgeRequired') },
  });
  return (
    <Checkbox
      label={t('compliance.disclosure.acknowledge')}
      isChecked={field.value === true}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};
