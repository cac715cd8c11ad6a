import { DAY_MS } from '@waypost/domain/days';
import type { CrewMember } from '@waypost/domain/people';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { Row } from '@/components/base/Row';
import { StatusChip } from '@/components/base/StatusChip';
import { useSpelling } from '@/hooks/useSpelling';

function silenceInWords(t: TFunction, milliseconds: number): string {
  const minutes = Math.floor(milliseconds / 60_000);
  if (minutes < 2) return t('crew.justNow');
  if (minutes < 60) return t('crew.minutesAgo', { count: minutes });
  if (milliseconds < DAY_MS) return t('crew.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('crew.daysAgo', { count: Math.floor(milliseconds / DAY_MS) });
}

export function CrewRow({ member, now }: { member: CrewMember; now: number }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { displayName, lastContactAt, appVersion, unsentCount } = member;
  const silence = lastContactAt ? now - Date.parse(lastContactAt) : Infinity;
  const isSilent = silence >= DAY_MS;
  const facts = [
    lastContactAt && spelling.instant(lastContactAt),
    appVersion && t('crew.version', { version: appVersion }),
  ].filter(Boolean);

  return (
    <Panel>
      <AppText kind="strong">{displayName}</AppText>
      <Row wraps>
        <StatusChip
          icon={isSilent ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={isSilent ? 'caution' : 'good'}
          label={lastContactAt ? silenceInWords(t, silence) : t('crew.never')}
        />
        {unsentCount !== null && (
          <StatusChip
            icon="cloud-upload-outline"
            tone={unsentCount > 0 ? 'bad' : 'plain'}
            label={t('crew.unsent', { count: unsentCount })}
          />
        )}
      </Row>
      {facts.length > 0 && <AppText kind="note">{facts.join(' · ')}</AppText>}
    </Panel>
  );
}
