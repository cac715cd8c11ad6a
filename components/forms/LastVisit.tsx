import type { Answers } from '@waypost/domain/answers';
import { titleOf, type FieldDef } from '@waypost/domain/forms';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/base/Banner';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { useEditor } from '@/contexts/editor';
import { useGo } from '@/hooks/routes';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSpelling } from '@/hooks/useSpelling';

interface LastVisitProps {
  titleField: FieldDef;
  onFound(answers: Answers | undefined): void;
}

/** Once the title field names an asset: its last visit, and any other draft about it. */
export function LastVisit({ titleField, onFound }: LastVisitProps) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const go = useGo();
  const { form, draft, fields } = useEditor();
  const asset = useStore(fields.of(titleField), ({ answer = '' }) =>
    titleOf(form, { [titleField.key]: answer }),
  );
  const { lastVisit, otherDraft } =
    useLiveQuery({
      on: ['submissions'],
      key: asset,
      load: ({ submissions }) => submissions.aboutAsset(draft, asset),
    }) ?? {};

  const report = useEffectEvent(() => onFound(lastVisit?.submission.values));
  useEffect(() => report(), [lastVisit?.submission.id]);

  return (
    <>
      {otherDraft && (
        <Banner
          tone="accent"
          icon="create-outline"
          text={t('history.hasDraft', { asset })}
          detail={spelling.instant(otherDraft.submission.updatedAt)}
          action={{
            label: t('history.resume'),
            onPress: () =>
              go.replace('Form', { draftId: otherDraft.submission.id, taskId: draft.taskId }),
          }}
        />
      )}
      {lastVisit && (
        <LinkGroup>
          <LinkRow
            icon="time-outline"
            title={t('history.lastVisit')}
            note={`${spelling.instant(lastVisit.submission.updatedAt)} · ${lastVisit.authorName}`}
            onPress={() => go.push('AssetHistory', { appId: form.appId, formId: form.id, asset })}
          />
        </LinkGroup>
      )}
    </>
  );
}
