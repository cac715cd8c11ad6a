import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { LinkGroup } from '@/components/base/LinkGroup';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SyncBar } from '@/components/sync/SyncBar';
import { DayInput } from '@/components/ui/form/DateInput';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { Segments } from '@/components/ui/form/Segments';
import { useAccount } from '@/contexts/session';
import type { ScreenProps } from '@/hooks/routes';
import { REPORT_PRESETS, useReportForm } from '@/hooks/useReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { org } = useAccount();
  const { appId, template } = route.params;
  const { range, isBackwards, preset, choosePreset, changeRange, generate, send } = useReportForm(
    appId,
    template,
  );
  const presets = REPORT_PRESETS.map((days) => ({
    value: days,
    label: days === 1 ? t('fill.today') : t('common.days', { count: days }),
  }));
  const hasRecipients = template.recipients.length > 0;

  const footer = (
    <>
      {hasRecipients && (
        <Button
          look="quiet"
          icon="mail-outline"
          label={t('reports.send')}
          disabled={isBackwards}
          onPress={send.run}
        />
      )}
      <Button
        icon="share-outline"
        label={t('reports.generatePdf')}
        disabled={isBackwards}
        isBusy={generate.isBusy}
        onPress={generate.run}
      />
    </>
  );
  return (
    <ScreenFrame title={template.title} footer={footer}>
      <SyncBar onlyTrouble />
      <Segments
        label={t('reports.range')}
        options={presets}
        value={preset}
        onChange={choosePreset}
      />
      <FieldCard label={t('reports.from')}>
        <DayInput
          label={t('reports.from')}
          value={range.from}
          onChange={(from) => changeRange({ from })}
        />
      </FieldCard>
      <FieldCard
        label={t('reports.to')}
        hint={t('reports.wholeDays', { zone: org.timeZone })}
        error={isBackwards ? t('reports.backwards') : undefined}
      >
        <DayInput label={t('reports.to')} value={range.to} onChange={(to) => changeRange({ to })} />
      </FieldCard>
      <LinkGroup>
        {hasRecipients && (
          <Fact label={t('reports.recipients')}>{template.recipients.join('\n')}</Fact>
        )}
      </LinkGroup>
    </ScreenFrame>
  );
}
