import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

interface RecoveryBoundaryProps extends PropsWithChildren {
  FallbackComponent: ComponentType<FallbackProps>;
}

/** Catches render errors and failed reads. A reset renders again and repeats those reads. */
export function RecoveryBoundary(props: RecoveryBoundaryProps): ReactNode {
  const { reset } = useQueryErrorResetBoundary();
  return <ErrorBoundary {...props} onReset={reset} />;
}
