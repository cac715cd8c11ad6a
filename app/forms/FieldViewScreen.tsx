import type { FieldDef } from '@waypost/domain/forms';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { LinkGroup, SwitchRow } from '@/components/base/LinkGroup';
import { NothingHere } from '@/components/base/NothingHere';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useEditor } from '@/contexts/editor';
import { useServices } from '@/contexts/session';
import { useChoices } from '@/hooks/queries';
import { useAction } from '@/hooks/useAction';
import { canBeHidden } from '@/services/business/preferences';

export function FieldViewScreen() {
  const { t } = useTranslation();
  const { form } = useEditor();
  const change = useAction(useServices().preferences.change);
  const hidden = useChoices(form.appId)?.hiddenFields[form.id] ?? [];
  const optional = form.fields.filter((field) => canBeHidden(form, field));

  function setShown(field: FieldDef, isShown: boolean) {
    const nowHidden = optional.filter((other) =>
      other === field ? !isShown : hidden.includes(other.key),
    );
    void change.run(form.appId, { hiddenFields: { [form.id]: nowHidden.map(({ key }) => key) } });
  }

  return (
    <ScreenFrame title={t('fieldView.title')}>
      {optional.length > 0 ? (
        <AppText color="mutedInk">{t('fieldView.hint')}</AppText>
      ) : (
        <NothingHere
          icon="eye-outline"
          title={t('fieldView.empty')}
          hint={t('fieldView.emptyHint')}
        />
      )}
      <LinkGroup>
        {optional.map((field) => (
          <SwitchRow
            key={field.key}
            title={field.label}
            isOn={!hidden.includes(field.key)}
            onChange={(isShown) => setShown(field, isShown)}
          />
        ))}
      </LinkGroup>
    </ScreenFrame>
  );
}
