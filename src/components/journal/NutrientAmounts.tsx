import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { GramNutrient } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Columns } from '../ui/Columns';

interface NutrientAmountsProps {
  names: readonly GramNutrient[];
  /** Null shows dashes. */
  nutrients: Record<GramNutrient, number | null> | null;
  /** The nutrients whose value leaves out some items. */
  partialNames?: readonly GramNutrient[];
}

export function NutrientAmounts({
  names,
  nutrients,
  partialNames,
}: NutrientAmountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNutrient } = useFormatter();
  return (
    <Columns minColumnWidth={80}>
      {names.map((name) => {
        const label = t(`common.nutrients.${name}`);
        const amount = formatNutrient(nutrients?.[name] ?? null, name);
        const mark = partialNames?.includes(name) ? t('recipe.partial') : undefined;
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={[label, amount, mark].filter(Boolean).join(' ')}
          >
            <AppText variant="heading" align="center">
              {amount}
            </AppText>
            <Caption align="center" style={styles.label}>
              {label}
            </Caption>
            {mark !== undefined && (
              <Caption color="warning" weight="medium" align="center">
                {mark}
              </Caption>
            )}
          </View>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  // A long label may use the gaps beside its column.
  label: { marginHorizontal: -SPACING.sm },
});
