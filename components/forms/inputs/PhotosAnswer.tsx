import { picturesIn } from '@waypost/domain/answers';
import { photoLimit } from '@waypost/domain/forms';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Row';
import { IfCameraOff } from '@/components/capture/CameraOff';
import { DraftPhotos } from '@/components/capture/DraftPhotos';
import { useGo } from '@/hooks/routes';
import type { AnswerInputProps } from './types';

export function PhotosAnswer({ field, answer }: AnswerInputProps) {
  const { t } = useTranslation();
  const go = useGo();
  const pictures = picturesIn(answer);
  return (
    <>
      {pictures.length > 0 && (
        <Row wraps>
          <DraftPhotos field={field} pictures={pictures} />
        </Row>
      )}
      <Button
        look="quiet"
        icon="camera-outline"
        label={t('camera.take', { taken: pictures.length, limit: photoLimit(field) })}
        onPress={() => go.navigate('Camera', { field })}
      />
      <IfCameraOff />
    </>
  );
}
