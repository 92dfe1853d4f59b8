import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING, WRAPPING_FILL_STYLE } from '../../constants/layout';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';
import { ValueText } from './ValueText';

// At the default text size. With less room, the detail and the measurement wrap below the title.
const MIN_TITLE_WIDTH = 96;

// Above this system text size, the title needs the icon's room.
const MAX_ICON_FONT_SCALE = 1.6;

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  color?: ColorName;
  /** Secondary text at the end of the row, such as a setting's current choice. */
  detail?: string;
  /** A bold number at the end of the row. */
  measurement?: { value: string; unit: string };
  trailingIcon?: IconName;
}

interface ListRowProps extends RowContentProps, Partial<Omit<TouchableProps, 'children'>> {
  /** A separate control after the row's touch target. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  icon,
  color,
  detail,
  measurement,
  trailingIcon,
  accessory,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const measurementText = measurement && `${measurement.value} ${measurement.unit}`;
  const label = [title, subtitle, detail, measurementText].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && fontScale <= MAX_ICON_FONT_SCALE && <IconTile icon={icon} color={color} />}
      <View style={styles.columns}>
        <View style={[styles.titleColumn, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText weight="medium" color={color} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle !== undefined && <Caption color={subtitleColor}>{subtitle}</Caption>}
        </View>
        {detail !== undefined && <Caption isTabular={Boolean(measurement)}>{detail}</Caption>}
        {measurement && <ValueText {...measurement} isTabular />}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={18}
          color={trailingIcon === 'chevron-forward' ? 'decoration' : 'text'}
        />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} {...touchableProps} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titleColumn: WRAPPING_FILL_STYLE,
});
