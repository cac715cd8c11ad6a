import { ALL_APPS, languageSchema, type Language } from '@waypost/domain/preferences';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { OptionChips } from '@/components/ui/form/OptionChips';
import { useServices } from '@/contexts/session';
import { useChoices } from '@/hooks/queries';
import { useAction } from '@/hooks/useAction';
import { LANGUAGE_NAMES } from '@/locales/names';

const CHOICES: (Language | null)[] = [null, ...languageSchema.options];

export function LanguageScreen() {
  const { t } = useTranslation();
  const chosen = useChoices(ALL_APPS)?.language ?? null;
  const change = useAction(useServices().preferences.change);
  const options = CHOICES.map((value) => ({
    value,
    label: value ? LANGUAGE_NAMES[value] : t('settings.phoneLanguage'),
  }));
  return (
    <ScreenFrame title={t('settings.language')}>
      <FieldCard label={t('settings.showIn')} hint={t('settings.languageHint')}>
        <OptionChips
          label={t('settings.language')}
          options={options}
          chosen={[chosen]}
          onPress={(language) => change.run(ALL_APPS, { language })}
        />
      </FieldCard>
    </ScreenFrame>
  );
}
