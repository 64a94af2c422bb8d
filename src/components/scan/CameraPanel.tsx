import { openSettings } from 'expo-linking';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Viewfinder, type ViewfinderProps } from '@/components/scan/Viewfinder';
import { EmptyState } from '@/components/ui';
import { useCameraPermission } from '@/hooks/useCameraPermission';

interface CameraPanelProps extends Omit<ViewfinderProps, 'onError'> {
  onTypeInstead(): void;
  /** Shown under the viewfinder while the camera works. */
  children?: ReactNode;
}

/** The viewfinder, or the alternatives to it when the camera is denied or fails to start. */
export function CameraPanel({
  onTypeInstead,
  children,
  ...viewfinderProps
}: CameraPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const typeAction = { label: t('camera.typeInstead'), onPress: onTypeInstead };

  if (permission === null) {
    return null;
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => openSettings().catch(console.warn),
        }}
        secondaryAction={typeAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="error"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        secondaryAction={typeAction}
      />
    );
  }
  return (
    <>
      <Viewfinder {...viewfinderProps} onError={() => setHasFailed(true)} />
      {children}
    </>
  );
}
