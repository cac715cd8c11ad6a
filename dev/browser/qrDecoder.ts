import { Asset } from 'expo-asset';

/** expo-camera's web decoder would fetch its WebAssembly from a CDN. This points it at our copy. */
export async function installQrDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  const wasm = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  Object.assign(globalThis, { BarcodeDetector });
  await prepareZXingModule({ overrides: { locateFile: () => wasm.uri }, fireImmediately: true });
}
