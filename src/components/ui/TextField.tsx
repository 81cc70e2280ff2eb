import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, fontFamilies, radius, spacing, textStyles } from '@/theme';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** An `IconButton` inside the right edge. */
  action?: ReactNode;
  mask?: Mask;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  prefix,
  suffix,
  action,
  mask,
  style,
  inputStyle,
  onFocus,
  onBlur,
  onChangeText,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const validBorderColor = isFocused ? colors.primaryText : colors.outlineStrong;
  const borderColor = error ? colors.statusOverdue : validBorderColor;

  const inputProps = {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    accessibilityHint: error ?? hint,
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSubtle,
    cursorColor: colors.primaryText,
    ...props,
    ref: inputRef,
    style: [styles.input, props.multiline && styles.multiline, { color: colors.text }, inputStyle],
    // A character that the mask drops is no change, so it must not clear the field's error.
    onChangeText: (text: string) => {
      if (!mask || text !== props.value) onChangeText?.(text);
    },
    onFocus: (event: Parameters<NonNullable<typeof onFocus>>[0]) => {
      setIsFocused(true);
      // iOS applies `selectTextOnFocus` only in `focus()`, and not for a tap or `autoFocus`.
      if (Platform.OS === 'ios' && props.selectTextOnFocus) {
        inputRef.current?.setSelection(0, props.value?.length ?? 0);
      }
      onFocus?.(event);
    },
    onBlur: (event: Parameters<NonNullable<typeof onBlur>>[0]) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} />}
        {prefix ? <Text tone="subtle">{prefix}</Text> : null}
        {mask ? <MaskInput {...inputProps} mask={mask} /> : <TextInput {...inputProps} />}
        {suffix ? (
          <Text variant="secondary" tone="subtle">
            {suffix}
          </Text>
        ) : null}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    // iOS recycles inputs, and without a value a placeholder keeps the previous input's spacing.
    letterSpacing: 0,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  action: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
