import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** The whole row is the switch, so its touch target is full size. */
export function SwitchRow({ title, icon, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, 'native');
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      hasSelectionHaptic
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} />}
      <AppText weight="medium" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.track, { backgroundColor: isOn ? colors.text : colors.decoration }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.surface, transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 54 },
  title: { flex: 1 },
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
