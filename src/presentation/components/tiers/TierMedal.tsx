import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tier } from '../../../data/api';
import { tierColors } from '../../theme';
import { Gradient, Icon, type IconName } from '../common';

const ICONS: Record<Tier, IconName> = {
  bronze: 'medal',
  silver: 'medal',
  gold: 'medal',
  platinum: 'gem',
  platinum_plus: 'crown',
};

export const TierMedal: FC<{ tier: Tier; size?: number }> = ({ tier, size = 40 }) => (
  <View style={[styles.medal, { width: size, height: size, borderRadius: size * 0.3 }]}>
    <Gradient colors={tierColors[tier].gradient} />
    <View>
      <Icon name={ICONS[tier]} size={size / 2} fixedColor={tierColors[tier].icon} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
