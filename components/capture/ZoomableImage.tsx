import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MOST_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 3;

interface ZoomableImageProps {
  uri: string | null | undefined;
  label: string;
}

export function ZoomableImage({ uri, label }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function move(zoomBy: number, xBy: number, yBy: number) {
    'worklet';
    const { zoom: before, x, y } = view.get();
    const zoom = clamp(before * zoomBy, 1, MOST_ZOOM);
    const slack = (zoom - 1) / 2;
    view.set({
      zoom,
      x: clamp(x + xBy, -slack * width, slack * width),
      y: clamp(y + yBy, -slack * height, slack * height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => move(view.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, 0, 0)),
  );
  const moved = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>
          <Image
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
