import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AbsentRecord } from '@/components/base/AbsentRecord';
import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { DarkFrame } from '@/components/capture/DarkFrame';
import { Fitted } from '@/components/capture/Fitted';
import { Flattener } from '@/components/capture/Flattener';
import { MarkTextDialog } from '@/components/capture/MarkTextDialog';
import { MarkupTools, type Brush } from '@/components/capture/MarkupTools';
import { SketchPad } from '@/components/capture/SketchPad';
import { useMarkablePhoto, type MarkablePhoto } from '@/hooks/capture/useMarkablePhoto';
import { useSketch } from '@/hooks/capture/useSketch';
import type { ScreenProps } from '@/hooks/routes';
import type { Mark } from '@/services/business/marks';
import { markColors } from '@/theme';

export function AnnotateScreen({ route }: ScreenProps<'Annotate'>) {
  const { t } = useTranslation();
  const photo = useMarkablePhoto(route.params.field, route.params.photoId);
  if (photo === null) return <AbsentRecord title={t('annotate.title')} isLoading={false} />;
  return photo ? (
    <Markup photo={photo} />
  ) : (
    <DarkFrame title={t('annotate.title')}>{null}</DarkFrame>
  );
}

function Markup({ photo: { uri, pixels, marks, keep } }: { photo: MarkablePhoto }) {
  const { t } = useTranslation();
  const sketch = useSketch(marks, keep);
  const [brush, setBrush] = useState<Brush>({ tool: 'arrow', color: markColors.red });
  const [awaitingText, setAwaitingText] = useState<Mark | null>(null);

  function placeText(text: string) {
    if (awaitingText && text) sketch.add({ ...awaitingText, text });
    setAwaitingText(null);
  }

  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        color="onAccent"
        label={t('annotate.undo')}
        disabled={sketch.marks.length === 0}
        onPress={sketch.undo}
      />
      <IconButton
        icon="arrow-redo"
        color="onAccent"
        label={t('annotate.redo')}
        disabled={!sketch.canRedo}
        onPress={sketch.redo}
      />
    </>
  );
  const footer = (
    <>
      <MarkupTools brush={brush} onChange={setBrush} />
      <Button
        label={t('common.save')}
        disabled={!sketch.hasChanged}
        isBusy={sketch.isSaving}
        onPress={sketch.save}
      />
    </>
  );
  return (
    <>
      {sketch.isSaving && (
        <Flattener
          photoUri={uri}
          marks={sketch.marks}
          pixels={pixels}
          onFlattened={sketch.onFlattened}
        />
      )}
      <DarkFrame title={t('annotate.title')} actions={actions} footer={footer}>
        <Fitted shape={pixels}>
          {(size) => (
            <SketchPad
              {...brush}
              label={t('annotate.canvas')}
              marks={sketch.marks}
              pixels={pixels}
              size={size}
              onMark={brush.tool === 'text' ? setAwaitingText : sketch.add}
            >
              <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
            </SketchPad>
          )}
        </Fitted>
      </DarkFrame>
      {awaitingText && <MarkTextDialog onClose={placeText} />}
    </>
  );
}
