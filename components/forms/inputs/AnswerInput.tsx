import type { Answer } from '@waypost/domain/answers';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/form/Chip';
import { DateAnswer } from './DateAnswer';
import { NumberAnswer } from './NumberAnswer';
import { OptionsAnswer } from './OptionsAnswer';
import { TextAnswer } from './TextAnswer';
import type { AnswerInputProps } from './types';

/** The input for any answer that is typed or picked. */
export function AnswerInput(props: AnswerInputProps) {
  const { t } = useTranslation();
  const { field, answer, onChange, onLeave } = props;

  function pick(picked: Answer | undefined) {
    onChange(picked);
    onLeave?.();
  }

  if (field.options) return <OptionsAnswer {...props} onChange={pick} />;
  if (field.type === 'date') return <DateAnswer {...props} onChange={pick} />;
  if (field.type === 'checkbox') {
    return (
      <Chip
        role="checkbox"
        label={t('report.yes')}
        spokenLabel={field.label}
        isChosen={answer === true}
        onPress={() => pick(answer !== true)}
      />
    );
  }
  return field.type === 'number' ? <NumberAnswer {...props} /> : <TextAnswer {...props} />;
}
