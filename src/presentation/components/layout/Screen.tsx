import { createContext, useState, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, GAP, GUTTER } from '../../theme';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard when it is open. */
  footer?: ReactNode;
}

/** The height of the screen's footer, or 0 without one. */
export const FooterHeightContext = createContext(0);

export const Screen: FC<PropsWithChildren<Props>> = ({ header, footer, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + GAP }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    backgroundColor: colors.background,
  },
}));
