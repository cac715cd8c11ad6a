import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { TextBox } from '@/components/ui/form/TextBox';

const MOST_LETTERS = 80;

/** Closes with the text to place, or '' when the user cancelled. */
export function MarkTextDialog({ onClose }: { onClose(text: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Dialog title={t('annotate.addText')} onClose={() => onClose('')}>
      <TextBox
        autoFocus
        label={t('annotate.tools.text')}
        maxLength={MOST_LETTERS}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onClose(text.trim())}
      />
      <ButtonRow>
        <Button grows look="quiet" label={t('common.cancel')} onPress={() => onClose('')} />
        <Button grows label={t('common.done')} onPress={() => onClose(text.trim())} />
      </ButtonRow>
    </Dialog>
  );
}
