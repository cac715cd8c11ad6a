import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Row } from '@/components/base/Row';
import { StatusChip } from '@/components/base/StatusChip';
import { useServices } from '@/contexts/session';
import { confirm } from '@/hooks/confirm';
import { useGo } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useSpelling } from '@/hooks/useSpelling';
import { meansOffline } from '@/services/failure';
import type { QueueEntry } from '@/services/sync/outboxItems';

export function QueueRow({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { seq, kind, entityId, label, attempts, nextTryAt, stopped, reason } = entry;
  const progress = useStore(useServices().status, ({ uploads }) => uploads[entityId]);

  return (
    <Panel>
      <AppText kind="strong" numberOfLines={2}>
        {[t(`queue.kinds.${kind}`), label].filter(Boolean).join(' · ')}
      </AppText>
      <Row>
        {stopped ? (
          <StatusChip
            icon="alert-circle-outline"
            tone="bad"
            label={t('submission.status.rejected')}
          />
        ) : (
          <StatusChip
            icon="time-outline"
            tone="caution"
            label={
              attempts > 0 ? t('queue.tried', { count: attempts }) : t('submission.status.queued')
            }
          />
        )}
      </Row>
      {progress !== undefined && <ProgressBar label={t('queue.uploading')} fraction={progress} />}
      {reason && (
        <AppText kind="note">
          {meansOffline(reason) ? t('queue.waitingForConnection') : t(`reasons.${reason.code}`)}
        </AppText>
      )}
      {!stopped && nextTryAt > 0 && (
        <AppText kind="note">
          {t('queue.nextTry', { time: spelling.instant(new Date(nextTryAt).toISOString()) })}
        </AppText>
      )}
      {stopped &&
        (kind === 'submission' ? <OpenButton id={entityId} /> : <DiscardButton seq={seq} />)}
    </Panel>
  );
}

function OpenButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Button
      look="quiet"
      label={t('common.open')}
      onPress={() => go.navigate('Submission', { id })}
    />
  );
}

function DiscardButton({ seq }: { seq: number }) {
  const { t } = useTranslation();
  const { db } = useServices();
  const discard = useAction(async () => {
    const question = {
      title: t('queue.discardTitle'),
      action: t('common.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) await db.write(({ outbox }) => outbox.remove(seq));
  });
  return <Button look="danger" label={t('common.discard')} onPress={discard.run} />;
}
