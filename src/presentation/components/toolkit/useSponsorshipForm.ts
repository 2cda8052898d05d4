import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  requestLimits,
  useCreateSponsorshipRequestMutation,
  type NewSponsorshipRequest,
} from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { parseTypedAmount, parseTypedCount } from '../../../domain/typedNumbers';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextRules } from '../../hooks/useTextRules';
import { useOpenSentRequest } from './useOpenSentRequest';

type Values = Record<keyof NewSponsorshipRequest, string>;

const LIMITS = requestLimits.NewSponsorshipRequest;
const EMPTY_VALUES: Values = {
  eventName: '',
  eventDate: '',
  attendees: '',
  city: '',
  amount: '',
  description: '',
};
const AMOUNT_MESSAGES = {
  invalid: 'toolkit.sponsorship.amountInvalid',
  ambiguous: 'toolkit.sponsorship.amountAmbiguous',
  tooManyDecimals: 'toolkit.requests.tooManyDecimals',
} as const;

const buildRequest = (values: Values): NewSponsorshipRequest => ({
  ...values,
  attendees: parseTypedCount(values.attendees) ?? 0,
  amount: parseTypedAmount(values.amount).value ?? values.amount,
});

/** The rules check each field's format. The cap, the notice and the open limit are the server's. */
export const useSponsorshipForm = () => {
  const { t } = useTranslation();
  const getTextRules = useTextRules();
  const openSentRequest = useOpenSentRequest('SponsorshipRequest');
  const [createRequest] = useCreateSponsorshipRequestMutation();
  const form = useForm({ defaultValues: EMPTY_VALUES });

  const validateAttendees = (text: string) => {
    const { minimum, maximum } = LIMITS.attendees;
    const count = parseTypedCount(text);
    return (
      (count !== null && count >= minimum && count <= maximum) ||
      t('toolkit.sponsorship.attendeesInvalid', { minimum, maximum: formatCount(maximum) })
    );
  };

  const validateAmount = (text: string) => {
    const { problem } = parseTypedAmount(text);
    return problem === undefined || t(AMOUNT_MESSAGES[problem]);
  };

  const rules = {
    eventName: getTextRules(LIMITS.eventName, t('toolkit.sponsorship.eventNameRequired')),
    eventDate: { required: t('toolkit.sponsorship.dateRequired') },
    city: getTextRules(LIMITS.city, t('toolkit.sponsorship.cityRequired')),
    attendees: { validate: validateAttendees },
    amount: { validate: validateAmount },
    description: getTextRules(LIMITS.description, t('toolkit.sponsorship.descriptionRequired')),
  };

  const submit = useSubmit(form, async (values, idempotencyKey) => {
    const args = { 'Idempotency-Key': idempotencyKey, newSponsorshipRequest: buildRequest(values) };
    openSentRequest(await createRequest(args).unwrap());
  });

  return { form, rules, submit };
};
