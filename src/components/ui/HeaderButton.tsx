import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from './IconButton';

/** The round button in a screen's header. */
export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton variant="surface" diameter={40} {...props} />;
}
