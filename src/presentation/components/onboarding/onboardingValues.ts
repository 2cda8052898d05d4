import type { UseFormReturn } from 'react-hook-form';
import type { Audience } from '../../../data/api';

export interface OnboardingValues {
  displayName: string;
  country: string;
  audience: Audience | undefined;
  inviteCode: string;
  isAcknowledged: boolean;
}

export interface StepProps {
  form: UseFormReturn<OnboardingValues>;
}
