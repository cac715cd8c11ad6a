import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/services/device/images';
import { space } from '@/theme';

interface FittedProps {
  shape: Size;
  children(size: Size): ReactNode;
}

/** Gives its child the largest size of this shape that fits the room left on screen. */
export function Fitted({ shape, children }: FittedProps) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
      <View style={styles.child}>
        {children({ width: shape.width * scale, height: shape.height * scale })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.l,
    marginVertical: space.s,
  },
  child: { position: 'absolute' },
});
