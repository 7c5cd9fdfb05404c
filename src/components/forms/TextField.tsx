import {useContext, useEffect, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {TextLink} from '../common/TextLink';
import {SetFocusedFieldContext} from '../layout/FieldScrollView';
import {useFieldStyles} from './fieldStyles';
import {FieldLabel, FieldMessage} from './FieldText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Uses `label` only as the accessible name, where an icon and a placeholder identify the field. */
  isLabelHidden?: boolean;
  labelLink?: {label: string; onPress: () => void};
  icon?: IconName;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  button?: {icon: IconName; label: string; onPress: () => void};
  /** Lowers the box to fit in a list row. The parent sets its width. */
  isCompact?: boolean;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

const PASSWORD_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function TextField({
  label,
  isLabelHidden,
  labelLink,
  icon,
  prefix,
  button,
  isCompact,
  isPassword = false,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const {colors, dark} = useAppTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(SetFocusedFieldContext);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedField?.(fieldRef.current);
    return () => setFocusedField?.(null);
  }, [isFocused, setFocusedField]);

  return (
    <View style={fieldStyles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <FieldLabel text={label} />
          {labelLink && <TextLink {...labelLink} style={styles.labelLink} />}
        </View>
      )}
      <View
        ref={fieldRef}
        style={[
          fieldStyles.frame,
          isCompact && styles.compactFrame,
          isFocused && fieldStyles.focusedFrame,
          Boolean(error) && fieldStyles.invalidFrame,
        ]}>
        {icon && <Icon name={icon} color={colors.onSurfaceVariant} />}
        {Boolean(prefix) && (
          <AppText aria-hidden style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          style={[
            fieldStyles.value,
            isCompact && styles.compactValue,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {button && <IconButton {...button} style={styles.button} />}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={
              isRevealed ? t('common.hidePassword') : t('common.showPassword')
            }
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.button}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  labelLink: {marginVertical: -13},
  // Longer text scrolls inside the field, so that the caret stays above the keyboard.
  multiline: {minHeight: 76, maxHeight: 140, textAlignVertical: 'top'},
  compactFrame: {minHeight: sizes.touchTarget},
  compactValue: {paddingVertical: 9},
  prefix: {marginEnd: -10},
  button: {marginHorizontal: -10},
});
