import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from './IconButton';

/** The quiet button at the end of a row that removes the row. */
export function RemoveButton(props: Omit<ComponentProps<typeof IconButton>, 'icon'>): ReactNode {
  return <IconButton icon="trash-outline" variant="plain" color="secondaryText" {...props} />;
}
