import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gradient, Icon, Text, Touchable } from '../components/common';
import { createStyleHook, radius, TAB_BAR_HEIGHT, TOUCH_TARGET, useTheme } from '../theme';
import type { TabRoute } from './types';

const MARGIN = 12;
const PADDING = 5;
const MAX_FONT_SCALE = 1.3;
const CHARACTER_WIDTH = 6.3;
const LABEL_PADDING = 10;
const SELECTED_PADDING = 12;

const estimateBarWidth = (labels: string[], fontScale: number): number => {
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return labels.reduce(
    (width, label) => width + Math.max(TOUCH_TARGET, label.length * characterWidth + LABEL_PADDING),
    2 * (MARGIN + PADDING) + SELECTED_PADDING,
  );
};

/** A floating capsule. Where the labels do not fit, only the selected tab shows its own. */
export const TabBar: FC<BottomTabBarProps & { tabs: TabRoute[] }> = ({
  tabs,
  state,
  navigation,
  insets,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels =
    estimateBarWidth(
      tabs.map(tab => t(`common.tabs.${tab.name}`)),
      fontScale,
    ) <= width;

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom - 4, MARGIN) }]}>
      <Gradient
        direction="vertical"
        colors={[colors.background, colors.background]}
        startOpacity={0}
        endOffset={0.6}
      />
      <View role="tablist" aria-label={t('common.tabs.label')} style={styles.bar}>
        {tabs.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon name={icon} size={22} color={color} />
              {(showsAllLabels || isSelected) && (
                <Text
                  variant="tab"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 16,
    paddingHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: PADDING - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: radius.pill,
  },
  selected: { paddingHorizontal: 10, backgroundColor: colors.primaryTint },
}));
