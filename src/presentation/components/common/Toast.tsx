import type { FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  createStyleHook,
  darkColors,
  GUTTER,
  lightColors,
  TAB_BAR_HEIGHT,
  useTheme,
} from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { icon: 'circle-check', color: 'success', durationMs: 2500 },
  info: { icon: 'info', color: 'primary', durationMs: 5000 },
  error: { icon: 'circle-alert', color: 'danger', durationMs: 5000 },
} as const;

type ToastKind = keyof typeof KINDS;

export const showToast = (message: string, kind: ToastKind = 'success'): void => {
  Toast.show({
    type: 'pill',
    text1: message,
    props: { kind },
    visibilityTime: KINDS[kind].durationMs,
  });
  AccessibilityInfo.announceForAccessibility(message);
};

const ToastPill: FC<{ message?: string; kind: ToastKind }> = ({ message, kind }) => {
  const styles = useStyles();
  const invertedColors = useTheme().scheme === 'light' ? darkColors : lightColors;
  return (
    <Row gap={8} testID="toast" style={styles.pill}>
      <Icon name={KINDS[kind].icon} size={18} fixedColor={invertedColors[KINDS[kind].color]} />
      <Text weight="semiBold" color="background" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
};

const config: ToastConfig = {
  pill: ({ text1, props }) => <ToastPill message={text1} kind={props.kind} />,
};

export const ToastHost: FC = () => {
  const tabBarOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 24;
  // The library avoids the keyboard only on iOS, and Android does not resize an edge-to-edge app.
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={Math.max(tabBarOffset, keyboardHeight + GUTTER)}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  pill: {
    maxWidth: '90%',
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
    borderRadius: 22,
    backgroundColor: colors.text,
  },
  message: { fontSize: 14, lineHeight: 20 },
}));
