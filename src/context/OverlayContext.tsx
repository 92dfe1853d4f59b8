import {
  createContext,
  createRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

interface DialogRequest {
  content: ReactNode;
  onClose(): void;
}

/** What overlay routes need but cannot take as route parameters, which must be serializable. */
interface OverlayState {
  dialogRequests: Map<string, DialogRequest>;
  /** The view that the plus menu blurs on Android. */
  blurTargetRef: RefObject<View | null>;
}

const OverlayContext = createContext<OverlayState | null>(null);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [state] = useState<OverlayState>(() => ({
    dialogRequests: new Map(),
    blurTargetRef: createRef(),
  }));
  return <OverlayContext value={state}>{children}</OverlayContext>;
}

export function useOverlayState(): OverlayState {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
