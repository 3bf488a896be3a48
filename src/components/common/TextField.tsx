import {useContext, useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {fontFamily, radius, sizes, spacing} from '../../theme/tokens';
import {FieldMessage} from './FieldMessage';
import {MAX_FONT_SCALE, Text} from './Text';
import {TypingContext} from './TypingContext';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A counter or unit at the trailing edge. */
  suffix?: string;
  /** A plain `IconButton` after the suffix. */
  action?: ReactNode;
  /** A problem with the text, shown under the field. */
  message?: string | null;
}

export function TextField({
  label,
  suffix,
  action,
  message,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors, isDark} = useTheme();
  const accent = useAccent();
  const reportTyping = useContext(TypingContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.card,
            borderColor: isFocused ? accent.foreground : colors.outline,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.caption}
          returnKeyType="done"
          cursorColor={accent.foreground}
          {...inputProps}
          onChangeText={text => {
            reportTyping?.();
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, {color: colors.primary}]}
        />
        {suffix !== undefined && (
          <Text variant="supporting" tone="supporting" isTabular>
            {suffix}
          </Text>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {message ? (
        <FieldMessage message={message} style={styles.message} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  // The field's border shows focus in place of the input's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    fontFamily,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  action: {marginLeft: -spacing.sm, marginRight: -spacing.md},
  message: {marginHorizontal: spacing.xs},
});
