import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { CardList } from '@/components/base/CardList';
import { Heading } from '@/components/base/Heading';
import { NothingHere } from '@/components/base/NothingHere';
import { ListFilters } from '@/components/forms/ListFilters';
import { TabFrame, type TabProps } from '@/components/home/TabFrame';
import { Tiles } from '@/components/home/Tiles';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { SyncBar } from '@/components/sync/SyncBar';
import { useFormList } from '@/hooks/forms/useFormList';
import { useGo } from '@/hooks/routes';
import { useSyncNow } from '@/hooks/useSync';

export function FormsTab({ app, layout }: TabProps) {
  const { t } = useTranslation();
  const go = useGo();
  const syncNow = useSyncNow();
  const { rows, loadMore, options, change, isFiltered } = useFormList(app.id);

  const header = (
    <>
      <SyncBar onlyTrouble />
      {app.withdrawn ? (
        <Banner tone="caution" text={t('apps.withdrawn')} />
      ) : (
        <Tiles
          items={app.forms}
          layout={layout}
          icon="add"
          verb={t('forms.new')}
          titleOf={({ title }) => title}
          onPress={({ id }) => go.navigate('Form', { formId: id })}
        />
      )}
      <Heading>{t('forms.submissions')}</Heading>
      <ListFilters forms={app.forms} options={options} onChange={change} />
    </>
  );
  const empty = isFiltered ? (
    <NothingHere
      icon="search-outline"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
    />
  ) : (
    <NothingHere
      icon="document-text-outline"
      title={t('forms.empty')}
      hint={t('forms.emptyHint')}
    />
  );
  return (
    <TabFrame app={app}>
      <CardList
        data={rows}
        keyExtractor={({ submission }) => submission.id}
        renderItem={({ item }) => <SubmissionRow summary={item} />}
        onEndReached={loadMore}
        pull={syncNow}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </TabFrame>
  );
}
