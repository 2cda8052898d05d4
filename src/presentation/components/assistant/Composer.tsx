import { useRef, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { requestLimits } from '../../../data/api';
import { draftChanged, draftSent, replyStopped } from '../../../data/assistant/assistantSlice';
import { formatCount } from '../../../domain/numbers';
import { countCharacters } from '../../../utils/text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../redux/hooks';
import { createStyleHook, GUTTER, TOUCH_TARGET, typography, useTheme } from '../../theme';
import { Column, IconButton, Row, Text } from '../common';
import { FieldError } from '../forms/FieldFrame';

const { maxLength: MAX_LENGTH } = requestLimits.NewMessageRequest.text;
const COUNTER_MIN_LENGTH = MAX_LENGTH * 0.9;
/** Stop takes the position of Send, so the second tap of a double tap would stop the reply. */
const DOUBLE_TAP_INTERVAL_MS = 400;

const useDraftError = (length: number): string | undefined => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const error = useAppSelector(state => state.assistant.rejection?.error);
  const excess = length - MAX_LENGTH;
  if (excess > 0) {
    return t('assistant.composer.tooLong', { count: excess, excess: formatCount(excess) });
  }
  return error?.status === 429
    ? t('assistant.composer.throttled')
    : error && getErrorMessage(error);
};

/** The field has no `maxLength`, which would silently cut pasted text. */
export const Composer: FC = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const draft = useAppSelector(state => state.assistant.draft);
  const isStreaming = useAppSelector(state => state.assistant.stream !== null);
  const [isFocused, setIsFocused] = useState(false);
  const sentAt = useRef(0);
  const length = countCharacters(draft.trim());
  const errorMessage = useDraftError(length);

  const sendDraft = () => {
    sentAt.current = Date.now();
    dispatch(draftSent());
    Keyboard.dismiss();
  };

  const stopReply = () => {
    if (Date.now() - sentAt.current > DOUBLE_TAP_INTERVAL_MS) {
      dispatch(replyStopped());
    }
  };

  return (
    <Column gap={8}>
      <View style={[styles.box, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        <TextInput
          multiline
          aria-label={t('assistant.composer.label')}
          placeholder={t('assistant.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          value={draft}
          onChangeText={text => dispatch(draftChanged(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {isStreaming ? (
          <IconButton
            variant="primary"
            icon="square"
            label={t('assistant.composer.stop')}
            onPress={stopReply}
          />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('assistant.composer.send')}
            disabled={isOffline || length === 0 || length > MAX_LENGTH}
            onPress={sendDraft}
          />
        )}
      </View>
      <Row align="flex-start" style={styles.caption}>
        <Column fill>
          {errorMessage ? (
            <FieldError message={errorMessage} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {t('assistant.disclaimer')}
            </Text>
          )}
        </Column>
        {length >= COUNTER_MIN_LENGTH && (
          <Text
            variant="caption"
            weight="semiBold"
            color={length > MAX_LENGTH ? 'danger' : 'textSecondary'}
          >
            {t('assistant.composer.counter', {
              length: formatCount(length),
              maxLength: formatCount(MAX_LENGTH),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
};

const useStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    padding: 3,
    paddingLeft: GUTTER,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingVertical: 11,
    color: colors.text,
  },
  caption: { paddingHorizontal: 4 },
}));
