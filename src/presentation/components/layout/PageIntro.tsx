import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../common';

/** The large title and one-line explanation that open a form or a step. */
export const PageIntro: FC<{ title: string; message: string }> = ({ title, message }) => (
  <Column gap={6} style={styles.intro}>
    <Text role="heading" variant="title">
      {title}
    </Text>
    <Text color="textSecondary">{message}</Text>
  </Column>
);

const styles = StyleSheet.create({ intro: { paddingTop: 10, paddingBottom: 2 } });
