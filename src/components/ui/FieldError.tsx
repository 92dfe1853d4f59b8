import type { ReactNode } from 'react';
import { Caption } from './Caption';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <Caption color="error" role="alert">
      {message}
    </Caption>
  );
}
