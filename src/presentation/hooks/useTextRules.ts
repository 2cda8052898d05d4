import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../utils/text';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Returns a function that builds a text field's rules from its entry in `requestLimits`. */
export const useTextRules = () => {
  const { t } = useTranslation();
  return ({ maxLength }: TextLimits, requiredMessage?: string) => ({
    validate: (value: unknown): string | true => {
      const length = countCharacters(String(value ?? '').trim());
      if (length === 0) {
        return requiredMessage ?? true;
      }
      return length <= maxLength || t('common.errors.tooLong', { maxLength, length });
    },
  });
};
