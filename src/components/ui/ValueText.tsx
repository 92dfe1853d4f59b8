import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from './AppText';

interface ValueTextProps extends Omit<AppTextProps, 'children'> {
  value: string;
  unit?: string;
}

/** A bold number followed by a smaller unit. */
export function ValueText({ value, unit, variant, ...textProps }: ValueTextProps): ReactNode {
  return (
    <AppText variant={variant} weight={variant ? 'bold' : 'semibold'} {...textProps}>
      {value}
      {unit !== undefined && (
        <AppText
          variant={variant === 'display' ? 'heading' : 'caption'}
          color="secondaryText"
          weight="medium"
          // On Android a nested line height would replace the outer one and clip the number.
          style={{ lineHeight: undefined }}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
