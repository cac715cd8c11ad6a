import type { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Grow, Row } from '@/components/base/Row';
import { Tappable } from '@/components/base/Tappable';
import { CameraFrame } from '@/components/capture/CameraFrame';
import { DraftPhotos } from '@/components/capture/DraftPhotos';
import { useShutter } from '@/hooks/capture/useShutter';
import type { ScreenProps } from '@/hooks/routes';
import { colors, radius, sizes, space } from '@/theme';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const { field } = route.params;
  const camera = useRef<CameraView>(null);
  const strip = useRef<ScrollView>(null);
  const { pictures, limit, isFull, isReady, onCameraReady, shoot } = useShutter(field, camera);

  const footer = (
    <>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={() => strip.current?.scrollToEnd()}
        contentContainerStyle={styles.strip}
      >
        {pictures.length === 0 && <AppText color="mutedOnNight">{t('camera.noneYet')}</AppText>}
        <DraftPhotos field={field} pictures={pictures} />
      </ScrollView>
      <Row>
        <Grow>
          <AppText
            aria-live="polite"
            kind="title"
            color="onAccent"
            style={styles.counter}
          >{`${pictures.length} / ${limit}`}</AppText>
        </Grow>
        <Tappable
          aria-label={t('camera.shutter')}
          disabled={isFull || !isReady || shoot.isBusy}
          onPress={shoot.run}
          style={styles.shutter}
        />
        <Grow>
          <Button label={t('common.done')} disabled={shoot.isBusy} onPress={navigation.goBack} />
        </Grow>
      </Row>
    </>
  );
  return (
    <CameraFrame title={field.label} camera={{ onCameraReady }} cameraRef={camera} footer={footer}>
      <View style={styles.notice}>
        {isFull && <Banner tone="caution" text={t('camera.limitReached')} />}
      </View>
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    height: sizes.thumbnail + space.s,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  counter: { textAlign: 'center' },
  shutter: {
    width: sizes.emblem,
    height: sizes.emblem,
    borderRadius: radius.round,
    borderWidth: space.xs,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  notice: { padding: space.s },
});
