import type { FC, PropsWithChildren } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CONTROL_HEIGHT, createStyleHook, radius, typography } from '../../theme';
import { Column, Icon, Row, Text } from '../common';

interface Props {
  label: string;
  hint?: string;
  error?: string;
}

export const FieldError: FC<{ message: string | undefined }> = ({ message }) => {
  useAnnouncement(message);
  return message ? (
    <Row role="alert" gap={6} align="flex-start">
      <Icon name="circle-alert" size={16} color="danger" />
      <Text variant="secondary" color="danger" fill>
        {message}
      </Text>
    </Row>
  ) : null;
};

/** A field's label above it, and its error or else its hint below. */
export const FieldFrame: FC<PropsWithChildren<Props>> = ({ label, hint, error, children }) => (
  <Column gap={6}>
    <Text variant="secondary" weight="semiBold">
      {label}
    </Text>
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <Text variant="secondary" color="textSecondary">
        {hint}
      </Text>
    ) : null}
  </Column>
);

export const useFieldStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, borderWidth: 2, paddingHorizontal: 13 },
  invalid: { borderColor: colors.danger, borderWidth: 2, paddingHorizontal: 13 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
