import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Caption } from '../ui/Caption';

const SAMPLE_WIDTH = 16;
const SAMPLE_HEIGHT = 2;

interface TargetLineProps {
  path: string;
}

export function TargetLine({ path }: TargetLineProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Path d={path} fill="none" stroke={colors.success} strokeWidth={1.5} strokeDasharray={[4, 2]} />
  );
}

export function TargetLineLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
        <TargetLine path={`M0,${SAMPLE_HEIGHT / 2}h${SAMPLE_WIDTH}`} />
      </Svg>
      <Caption>{t('journal.target')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
