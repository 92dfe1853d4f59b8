import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

/** An empty, error or result state. `children` are the buttons for the next action. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, iconColor, title, message, children } = props;
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={iconColor} size="large" />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { gap: SPACING.xs, alignSelf: 'stretch' },
});
