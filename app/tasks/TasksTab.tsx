import { manages } from '@waypost/domain/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/base/Button';
import { CardList } from '@/components/base/CardList';
import { NothingHere } from '@/components/base/NothingHere';
import { TabFrame, type TabProps } from '@/components/home/TabFrame';
import { SyncBar } from '@/components/sync/SyncBar';
import { TaskProgress } from '@/components/tasks/TaskProgress';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Segments } from '@/components/ui/form/Segments';
import { useAccount } from '@/contexts/session';
import { usePeople } from '@/hooks/queries';
import { useGo } from '@/hooks/routes';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useSyncNow } from '@/hooks/useSync';

const VIEWS = ['mine', 'byMe'] as const;

export function TasksTab({ app }: TabProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { nameOf } = usePeople();
  const go = useGo();
  const now = useNow();
  const syncNow = useSyncNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mine');

  const all = useLiveQuery({ on: ['tasks', 'outbox'], load: ({ tasks }) => tasks.list() });
  const shown = all?.filter(
    (task) =>
      task.appId === app.id && (view === 'mine' ? task.assigneeId : task.creatorId) === user.id,
  );
  const views = VIEWS.map((value) => ({ value, label: t(`tasks.${value}.title`) }));
  const newTask: ButtonProps = {
    icon: 'add',
    label: t('tasks.new'),
    onPress: () => go.navigate('TaskForm', { appId: app.id }),
  };

  return (
    <TabFrame app={app} action={manages(user) ? newTask : undefined}>
      <CardList
        data={shown}
        renderItem={({ item }) => (
          <TaskRow
            task={item}
            now={now}
            personName={nameOf(view === 'mine' ? item.creatorId : item.assigneeId)}
          />
        )}
        pull={syncNow}
        ListHeaderComponent={
          <>
            <SyncBar onlyTrouble />
            {manages(user) && (
              <Segments label={t('tabs.tasks')} options={views} value={view} onChange={setView} />
            )}
            <TaskProgress tasks={shown ?? []} now={now} />
          </>
        }
        ListEmptyComponent={
          <NothingHere
            icon="checkbox-outline"
            title={t(`tasks.${view}.empty`)}
            hint={t(`tasks.${view}.emptyHint`)}
          />
        }
      />
    </TabFrame>
  );
}
