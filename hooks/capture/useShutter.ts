import { picturesIn } from '@waypost/domain/answers';
import { photoLimit, type FieldDef } from '@waypost/domain/forms';
import type { CameraView } from 'expo-camera';
import { useEffect, useState, type RefObject } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/contexts/editor';
import { useDevice } from '@/contexts/session';
import { useGo } from '../routes';
import { useAction } from '../useAction';

export function useShutter(field: FieldDef, camera: RefObject<CameraView | null>) {
  const editor = useEditor();
  const { system } = useDevice();
  const go = useGo();
  const pictures = picturesIn(useStore(editor.fields.of(field), ({ answer }) => answer));
  const limit = photoLimit(field);

  // On Android, a shot taken before the camera is ready never finishes.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => go.addListener('blur', () => setIsReady(false)), [go]);

  const shoot = useAction(async () => {
    system.tap();
    const shot = await camera.current?.takePictureAsync();
    if (shot) await editor.addPicture(field, shot.uri);
  });

  return {
    pictures,
    limit,
    isFull: pictures.length >= limit,
    isReady,
    onCameraReady: () => setIsReady(true),
    shoot,
  };
}
