import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanSwitch } from '../../../data/api';
import { addDays, formatDate } from '../../../domain/dates';
import { createStyleHook, GAP, radius } from '../../theme';
import { Column, Icon, Row, Text } from '../common';

interface Props {
  currentPlan: Plan;
  planSwitch: PlanSwitch;
}

/** The two plans of a switch, with the last day of one and the first day of the other. */
export const PlanTransition: FC<Props> = ({ currentPlan, planSwitch: { plan, effectiveDate } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible gap={8} style={styles.box}>
      <Column gap={0} fill>
        <Text variant="secondary" color="textSecondary">
          {t('plans.until', { date: formatDate(addDays(effectiveDate, -1), 'D MMM') })}
        </Text>
        <Text weight="semiBold">{currentPlan.name}</Text>
      </Column>
      <Icon name="arrow-right" color="textSecondary" />
      <Column gap={0} fill>
        <Text variant="secondary" color="textSecondary" align="right">
          {t('plans.from', { date: formatDate(effectiveDate) })}
        </Text>
        <Text weight="semiBold" color="primary" align="right">
          {plan.name}
        </Text>
      </Column>
    </Row>
  );
};

const useStyles = createStyleHook(colors => ({
  box: {
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
}));
