import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { useDevice } from '@/contexts/session';
import type { Mark } from '@/services/business/marks';
import type { Size } from '@/services/device/images';
import { Failure } from '@/services/failure';
import { colors } from '@/theme';
import { MarkLayer } from './MarkLayer';

interface FlattenerProps {
  /** The picture under the marks. A signature has none. */
  photoUri?: string;
  marks: Mark[];
  pixels: Size;
  onFlattened(uri: Promise<string>): void;
}

/**
 * Mount it behind the screen to get one picture of the photo and its marks. It is laid out at the
 * photo's full size, because Android draws a view at the size it has and only then stretches it.
 */
export function Flattener({ photoUri, marks, pixels, onFlattened }: FlattenerProps) {
  const { images } = useDevice();
  const view = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLoaded, setIsLoaded] = useState(!photoUri);
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };

  const flatten = useEffectEvent(
    () => view.current && onFlattened(images.snapshot(view.current, pixels)),
  );
  useEffect(() => {
    if (!isLaidOut || !isLoaded) return;
    const frame = requestAnimationFrame(() => flatten());
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut, isLoaded]);

  return (
    <View aria-hidden style={styles.clipped}>
      <View
        ref={view}
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.sheet, size]}
      >
        {photoUri && (
          // Not expo-image, which scales down and may draw where a snapshot cannot read.
          <Image
            source={{ uri: photoUri }}
            fadeDuration={0}
            resizeMethod="none"
            onLoad={() => setIsLoaded(true)}
            onError={() => onFlattened(Promise.reject(new Failure('photo_missing')))}
            style={size}
          />
        )}
        <MarkLayer marks={marks} pixels={pixels} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { backgroundColor: colors.card },
});
