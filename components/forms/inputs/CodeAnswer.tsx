import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/base/IconButton';
import { Grow, Row } from '@/components/base/Row';
import { IfCameraOff } from '@/components/capture/CameraOff';
import { useGo } from '@/hooks/routes';
import { TextAnswer } from './TextAnswer';
import type { AnswerInputProps } from './types';

/** Text with a scan button. It can still be typed when a label is damaged. */
export function CodeAnswer(props: AnswerInputProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { field } = props;
  return (
    <>
      <Row isTight>
        <Grow>
          <TextAnswer {...props} />
        </Grow>
        <IconButton
          icon="scan-outline"
          fill="accentTint"
          label={t('fill.scanField', { label: field.label })}
          onPress={() => go.navigate('FieldScanner', { field })}
        />
      </Row>
      <IfCameraOff />
    </>
  );
}
