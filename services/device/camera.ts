import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  check(): Promise<CameraAccess>;
  ask(): Promise<CameraAccess>;
}

export const cameraPermission: CameraPermission = {
  check: async () => (await Camera.getCameraPermissionsAsync()).status,
  ask: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
};
