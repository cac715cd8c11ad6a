import { picturesIn } from '@waypost/domain/answers';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/base/Button';
import { SignaturePicture } from '@/components/capture/Picture';
import { useRemovePicture } from '@/hooks/capture/useRemovePicture';
import { useGo } from '@/hooks/routes';
import type { AnswerInputProps } from './types';

export function SignatureAnswer({ field, answer }: AnswerInputProps) {
  const { t } = useTranslation();
  const go = useGo();
  const remove = useRemovePicture(field);
  const [signature] = picturesIn(answer);
  return (
    <>
      {signature && <SignaturePicture id={signature.id} label={field.label} />}
      <ButtonRow>
        <Button
          grows
          look="quiet"
          icon="create-outline"
          label={t(signature ? 'signature.again' : 'signature.sign')}
          onPress={() => go.navigate('Signature', { field })}
        />
        {signature && (
          <Button
            grows
            look="danger"
            label={t('common.delete')}
            onPress={() => remove.run(signature.id)}
          />
        )}
      </ButtonRow>
    </>
  );
}
