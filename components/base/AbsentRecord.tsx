import { useTranslation } from 'react-i18next';
import { NothingHere } from './NothingHere';
import { ScreenFrame } from './ScreenFrame';
import { Waiting } from './Waiting';

interface AbsentRecordProps {
  title: string;
  isLoading: boolean;
}

/** The screen of a record that is still loading, or is no longer on this phone. */
export function AbsentRecord({ title, isLoading }: AbsentRecordProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={title}>
      {isLoading ? (
        <Waiting />
      ) : (
        <NothingHere
          icon="help-circle-outline"
          title={t('common.gone')}
          hint={t('common.goneHint')}
        />
      )}
    </ScreenFrame>
  );
}
