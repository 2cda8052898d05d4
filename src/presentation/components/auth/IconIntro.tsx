import type { ComponentProps, FC } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, type IconName } from '../common';
import { PageIntro } from '../layout';

export const IconIntro: FC<ComponentProps<typeof PageIntro> & { icon: IconName }> = ({
  icon,
  ...intro
}) => (
  <Column gap={4} style={styles.intro}>
    <IconTile icon={icon} size={56} />
    <PageIntro {...intro} />
  </Column>
);

const styles = StyleSheet.create({ intro: { paddingTop: 10 } });
