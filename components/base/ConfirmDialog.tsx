import { useTranslation } from 'react-i18next';
import { useOpenQuestion } from '@/hooks/confirm';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

/** Shows whatever `confirm` is asking. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useOpenQuestion((state) => state.question);
  if (!question) return null;

  const { title, lines, action, isDestructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      {lines?.map((line, index) => (
        <AppText key={line} color={index === 0 ? 'ink' : 'mutedInk'}>
          {line}
        </AppText>
      ))}
      <ButtonRow>
        <Button grows look="quiet" label={t('common.cancel')} onPress={() => answer(false)} />
        <Button
          grows
          look={isDestructive ? 'danger' : 'main'}
          label={action}
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
