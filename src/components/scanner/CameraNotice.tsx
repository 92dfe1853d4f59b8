import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { CameraStatus } from '../../hooks/useCameraStatus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/ScreenBody';

interface CameraNoticeProps {
  status: Exclude<CameraStatus, 'granted'>;
  onRequestAccess(): Promise<void>;
}

/** Explains why the camera is not running, and offers what can start it. */
export function CameraNotice({ status, onRequestAccess }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const noticeKey = status === 'blocked' ? 'denied' : status;
  return (
    <ScreenBody paddingBottom={0}>
      <EmptyState
        icon={status === 'undetermined' ? 'camera-outline' : 'videocam-off-outline'}
        title={t(`lookup.camera.${noticeKey}.title`)}
        message={t(`lookup.camera.${noticeKey}.message`)}
      >
        {status !== 'blocked' && (
          <Button
            label={t(`lookup.camera.${status}.action`)}
            size="compact"
            onPress={onRequestAccess}
          />
        )}
        {noticeKey === 'denied' && (
          <Button
            label={t('lookup.camera.openSettings')}
            variant={status === 'blocked' ? 'primary' : 'secondary'}
            size="compact"
            onPress={() => camera.openSystemSettings()}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
