import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedImage } from '../../../services/imagePicker';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button, IconButton, Notice, Row } from '../common';
import { FieldFrame } from '../forms';

interface Props {
  value: PickedImage | null;
  onChange(logo: PickedImage | null): void;
  error: string | undefined;
}

export const LogoField: FC<Props> = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);

  const pickLogo = useAction(async () => {
    const result = await imagePicker.pickImage();
    setProblem(result.status === 'denied' || result.status === 'failed' ? result.status : null);
    if (result.status === 'picked') {
      onChange(result.image);
    }
  });

  return (
    <FieldFrame
      label={t('toolkit.whiteLabel.logo')}
      hint={problem ? undefined : t('toolkit.whiteLabel.logoHint')}
      error={error}
    >
      {problem && (
        <Notice
          tone="warning"
          icon="image-off"
          message={t(`toolkit.whiteLabel.pickerProblems.${problem}`)}
        />
      )}
      <Row gap={8}>
        <Button
          fill
          size="small"
          variant="outline"
          icon="image-plus"
          label={t(value ? 'toolkit.whiteLabel.changeLogo' : 'toolkit.whiteLabel.chooseLogo')}
          onPress={pickLogo.run}
        />
        {value && (
          <IconButton
            icon="trash-2"
            label={t('toolkit.whiteLabel.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
};
