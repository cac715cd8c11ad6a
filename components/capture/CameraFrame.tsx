import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { IconButton } from '@/components/base/IconButton';
import { useDevice } from '@/contexts/session';
import { usePermission } from '@/hooks/usePermission';
import { colors, radius, space } from '@/theme';
import { CameraOff } from './CameraOff';
import { DarkFrame } from './DarkFrame';
import { Fitted } from './Fitted';

// iOS crops a photo to the shape of its preview.
const SENSOR_SHAPE = { width: 3, height: 4 };

interface CameraFrameProps {
  title: string;
  camera: CameraViewProps;
  cameraRef?: Ref<CameraView>;
  /** Drawn over the preview. */
  children?: ReactNode;
  footer: ReactNode;
}

/** A live preview with a torch, once the user has allowed the camera. */
export function CameraFrame({ title, camera, cameraRef, children, footer }: CameraFrameProps) {
  const { t } = useTranslation();
  const { check, ask } = useDevice().cameraPermission;
  const access = usePermission(check, ask);
  // On Android a second preview unbinds the first, so only the screen in front has one.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBroken, setIsBroken] = useState(false);

  if (access === 'denied' || isBroken) {
    return (
      <DarkFrame title={title}>
        <View style={styles.message}>
          {isBroken ? <Banner tone="bad" text={t('camera.broken')} /> : <CameraOff />}
        </View>
      </DarkFrame>
    );
  }

  const torch = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
      color="onAccent"
      fill={isTorchOn ? 'accent' : undefined}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <DarkFrame title={title} actions={torch} footer={footer}>
      <Fitted shape={SENSOR_SHAPE}>
        {(size) => (
          <View style={[styles.preview, size]}>
            {access === 'granted' && isFocused && (
              <CameraView
                {...camera}
                ref={cameraRef}
                facing="back"
                enableTorch={isTorchOn}
                onMountError={() => setIsBroken(true)}
                responsiveOrientationWhenOrientationLocked
                style={StyleSheet.absoluteFill}
              />
            )}
            {children}
          </View>
        )}
      </Fitted>
    </DarkFrame>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', padding: space.l },
  preview: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.nightCard },
});
