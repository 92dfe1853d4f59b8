import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from './AppText';

/** Small secondary text. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}
