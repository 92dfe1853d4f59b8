import type { PropsWithChildren, ReactElement } from 'react';
import { RecoveryBoundary } from '../components/ui/RecoveryBoundary';
import { RouteRecoveryScreen } from '../screens/common/RecoveryScreen';

/** Gives each screen its own error boundary, so one failure leaves the others usable. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <RecoveryBoundary FallbackComponent={RouteRecoveryScreen}>{children}</RecoveryBoundary>;
}
