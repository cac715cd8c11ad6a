import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { useDevice } from '@/contexts/session';
import { usePermission } from '@/hooks/usePermission';

export function CameraOff() {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Banner
      tone="caution"
      icon="videocam-off-outline"
      text={t('camera.off')}
      action={{ label: t('common.openSettings'), onPress: system.openSettings }}
    />
  );
}

/** For a field. It never asks: that waits until the user reaches for the camera. */
export function IfCameraOff() {
  return usePermission(useDevice().cameraPermission.check) === 'denied' && <CameraOff />;
}
