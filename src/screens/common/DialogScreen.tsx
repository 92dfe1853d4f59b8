import { useEffect, useState, type ReactNode } from 'react';
import { useOverlayState } from '../../context/OverlayContext';
import type { AppScreenProps } from '../../navigation/routes';

/** Hosts a sheet from `useDialogs`. As a route, it closes with Android's back button. */
export function DialogScreen({ route }: AppScreenProps<'Dialog'>): ReactNode {
  const { dialogRequests } = useOverlayState();
  const [request] = useState(() => dialogRequests.get(route.params.requestId));
  useEffect(() => () => request?.onClose(), [request]);
  return request?.content;
}
