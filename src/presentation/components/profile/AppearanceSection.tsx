import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { savePreferences, type Preferences } from '../../../data/preferences';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { SectionHeader, SegmentedControl } from '../common';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export const AppearanceSection: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(state => state.preferences.appearance);
  const saveAppearance = useAction((appearance: Preferences['appearance']) =>
    dispatch(savePreferences({ appearance })),
  );
  return (
    <>
      <SectionHeader title={t('profile.sections.appearance')} />
      <SegmentedControl
        label={t('profile.sections.appearance')}
        options={APPEARANCES.map(value => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={selectedAppearance}
        onChange={saveAppearance.run}
      />
    </>
  );
};
