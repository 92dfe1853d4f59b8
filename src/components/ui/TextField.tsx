import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Caption } from './Caption';
import { FieldError } from './FieldError';
import { useFieldRevealer } from './FieldScrollView';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers, where the surroundings make it obvious. */
  isLabelHidden?: boolean;
  shape?: 'field' | 'pill';
  icon?: IconName;
  suffix?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  shape = 'field',
  icon,
  suffix,
  accessory,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const revealField = useFieldRevealer();
  const validBorderColor = isFocused ? colors.text : colors.border;
  const boxStyle = {
    borderRadius: RADII[shape],
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.error : validBorderColor,
    paddingRight: accessory ? 0 : SPACING.md,
  };

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    revealField?.(hasFocus ? fieldRef.current : null);
  }

  return (
    <View
      ref={fieldRef}
      onLayout={() => isFocused && revealField?.(fieldRef.current)}
      style={[styles.field, style]}
    >
      {!isLabelHidden && (
        <Caption weight="medium" aria-hidden>
          {label}
        </Caption>
      )}
      <View style={[styles.box, boxStyle]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? suffix}
          {...inputProps}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
        />
        {suffix !== undefined && <Caption weight="medium">{suffix}</Caption>}
        {accessory}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
  },
});
