import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScreenFrame, type ScreenFrameProps } from '@/components/base/ScreenFrame';

export function DarkFrame({ children, ...frame }: ScreenFrameProps) {
  const isFocused = useIsFocused();
  return (
    <ScreenFrame {...frame} isDark isFixed>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ScreenFrame>
  );
}
