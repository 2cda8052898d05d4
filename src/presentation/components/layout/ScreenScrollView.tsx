import { useContext, type FC, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { QueryState } from '../../hooks/useCachedQuery';
import { GUTTER } from '../../theme';
import { Column } from '../common';
import { ScreenQueriesContext, StaleDataNotice } from '../query';
import { FooterHeightContext } from './Screen';
import { useScreenScroll } from './useScreenScroll';

export interface ScreenQueryProps {
  /** Refreshed by a pull and on focus, and dated when stale. */
  queries?: QueryState[];
  offlineHint?: string;
}

/** Space for the error or hint under the focused field. */
const FIELD_CLEARANCE = 40;

export const ScreenScrollView: FC<PropsWithChildren<ScreenQueryProps>> = ({
  queries = [],
  offlineHint,
  children,
}) => {
  const scrollProps = useScreenScroll(queries);
  return (
    <ScrollView {...scrollProps}>
      <Column>
        <StaleDataNotice queries={queries} offlineHint={offlineHint} />
        <ScreenQueriesContext value={queries}>{children}</ScreenQueriesContext>
      </Column>
    </ScrollView>
  );
};

/** Keeps the focused field above the keyboard and the screen's footer. */
export const FormScrollView: FC<PropsWithChildren> = ({ children }) => {
  const footerHeight = useContext(FooterHeightContext);
  const { contentContainerStyle } = useScreenScroll([]);
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={contentContainerStyle}
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + FIELD_CLEARANCE}
    >
      <Column gap={GUTTER}>{children}</Column>
    </KeyboardAwareScrollView>
  );
};
