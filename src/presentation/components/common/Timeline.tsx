import type { FC } from 'react';
import { View } from 'react-native';
import { createStyleHook, type ColorName } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const STATES = {
  done: { icon: 'circle-check', color: 'success' },
  current: { icon: 'clock', color: 'warning' },
  failed: { icon: 'circle-x', color: 'danger' },
  upcoming: { icon: 'circle-dashed', color: 'textSecondary' },
} as const satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface TimelineStep {
  title: string;
  state: keyof typeof STATES;
  detail?: string;
}

export const Timeline: FC<{ steps: TimelineStep[] }> = ({ steps }) => {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.card}>
      {steps.map(({ title, state, detail }, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={index} accessible role="listitem" align="stretch">
            <Column gap={2} align="center">
              <Icon name={STATES[state].icon} color={STATES[state].color} size={22} />
              {nextStep && (
                <View style={[styles.line, nextStep.state === 'done' && styles.doneLine]} />
              )}
            </Column>
            <Row
              fill
              wrap
              gap={4}
              align="baseline"
              justify="space-between"
              style={nextStep && styles.spaced}
            >
              <Text weight="semiBold" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
                {title}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {detail}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  card: { gap: 2 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.success },
  spaced: { paddingBottom: 24 },
}));
