import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { getMarkupExample } from '../../../domain/markup';
import { formatMoney } from '../../../domain/money';
import { createStyleHook, GAP, radius } from '../../theme';
import { Column, Row, Text } from '../common';

const FIGURES = ['trade', 'markup', 'total'] as const;

/** `markupPct` is null while the field holds no valid markup. */
export const MarkupExample: FC<{ markupPct: string | null }> = ({ markupPct }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const example = getMarkupExample(markupPct ?? '0');
  return (
    <Row accessible wrap justify="space-between" testID="markup-example" style={styles.example}>
      {FIGURES.map(figure => (
        <Column key={figure} gap={0}>
          <Text variant="caption" color="textSecondary">
            {t(`toolkit.whiteLabel.example.${figure}`)}
          </Text>
          <Text weight="bold" color={figure === 'markup' ? 'primary' : 'text'}>
            {markupPct !== null || figure === 'trade' ? formatMoney(example[figure]) : '—'}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

const useStyles = createStyleHook(colors => ({
  example: {
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderRadius: radius.input,
    backgroundColor: colors.muted,
  },
}));
