import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { CardList } from '@/components/base/CardList';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { useSubmissionPages } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';

export function AssetHistoryScreen({ route: { params } }: ScreenProps<'AssetHistory'>) {
  const { t } = useTranslation();
  const { rows, loadMore } = useSubmissionPages({ ...params, counted: true });
  return (
    <ScreenFrame isFixed title={t('history.title', { asset: params.asset })}>
      <CardList
        data={rows}
        keyExtractor={({ submission }) => submission.id}
        renderItem={({ item }) => <SubmissionRow summary={item} />}
        onEndReached={loadMore}
        ListHeaderComponent={<AppText kind="note">{t('history.scope')}</AppText>}
      />
    </ScreenFrame>
  );
}
