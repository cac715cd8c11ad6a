import { shownMediaId, type PhotoAnswer } from '@waypost/domain/answers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner } from '@/components/base/Banner';
import { Tappable } from '@/components/base/Tappable';
import { Segments } from '@/components/ui/form/Segments';
import { usePictureUri } from '@/hooks/capture/usePictureUri';
import { DarkFrame } from './DarkFrame';
import { PhotoThumbnail } from './Picture';
import { ZoomableImage } from './ZoomableImage';

interface ViewablePhotoProps {
  picture: PhotoAnswer;
  label: string;
}

/** A thumbnail that opens the photo at full size. */
export function ViewablePhoto({ picture, label }: ViewablePhotoProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} onPress={() => setIsOpen(true)}>
        <PhotoThumbnail id={shownMediaId(picture)} label={label} />
      </Tappable>
      {isOpen && <Viewer picture={picture} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Viewer({ picture, label, onClose }: ViewablePhotoProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [id, setId] = useState(shownMediaId(picture));
  const thumbnail = usePictureUri(id, 'thumbnail');
  const full = usePictureUri(id, 'full');

  const versions = [
    { value: shownMediaId(picture), label: t('annotate.marked') },
    { value: picture.id, label: t('annotate.original') },
  ];
  const footer = (
    <>
      {full === null && (
        <Banner
          tone="caution"
          icon="cloud-offline-outline"
          text={t('camera.fullNeedsConnection')}
        />
      )}
      {picture.annotatedId && (
        <Segments label={label} options={versions} value={id} onChange={setId} />
      )}
    </>
  );
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <DarkFrame title={label} onBack={onClose} footer={footer}>
          <ZoomableImage uri={full ?? thumbnail} label={label} />
        </DarkFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}
