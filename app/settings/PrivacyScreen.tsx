import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { ScreenFrame } from '@/components/base/ScreenFrame';

const COLLECTED = [
  ['account', 'person-outline'],
  ['work', 'document-text-outline'],
  ['location', 'location-outline'],
  ['contact', 'sync-outline'],
  ['chats', 'sparkles-outline'],
  ['crashes', 'bug-outline'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('privacy.title')}>
      <AppText color="mutedInk">{t('privacy.intro')}</AppText>
      <LinkGroup>
        {COLLECTED.map(([name, icon]) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`privacy.${name}`)}
            note={t(`privacy.${name}Note`)}
          />
        ))}
      </LinkGroup>
    </ScreenFrame>
  );
}
