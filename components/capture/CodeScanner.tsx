import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { useCodeReader } from '@/hooks/capture/useCodeReader';
import { markColors, radius, sizes, space } from '@/theme';
import { CameraFrame } from './CameraFrame';

const ONLY_QR = { barcodeTypes: ['qr' as const] };

interface CodeScannerProps {
  title: string;
  /** Resolves with why the code was no use, if it was not. */
  onCode(text: string): Promise<string | undefined>;
}

export function CodeScanner({ title, onCode }: CodeScannerProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const { onScanned, onCameraReady } = useCodeReader(async (text) =>
    setProblem(await onCode(text)),
  );
  const footer = (
    <View style={styles.footer}>
      {problem ? (
        <Banner tone="bad" text={problem} />
      ) : (
        <AppText color="mutedOnNight" style={styles.hint}>
          {t('scanner.hint')}
        </AppText>
      )}
    </View>
  );
  return (
    <CameraFrame
      title={title}
      camera={{ barcodeScannerSettings: ONLY_QR, onBarcodeScanned: onScanned, onCameraReady }}
      footer={footer}
    >
      <View style={styles.sights} />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  sights: {
    width: '72%',
    aspectRatio: 1,
    margin: 'auto',
    borderWidth: space.xs,
    borderColor: markColors.blue,
    borderRadius: radius.card,
  },
  footer: { minHeight: sizes.emblem, justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
