import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  check(): Promise<CameraAccess>;
  ask(): Promise<CameraAccess>;
}

export const cameraPermission: CameraPermission = {
  check: async () => (await Camera.getCameraPermissionsAsync()).status,
  async ask() {
    if ((await Camera.getCameraPermissionsAsync()).granted) return 'granted';
    return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};
