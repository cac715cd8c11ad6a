import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { Tappable } from '@/components/base/Tappable';
import { useAccount } from '@/contexts/session';
import { useDeleteSubmission } from '@/hooks/forms/useSubmissionActions';
import { useGo } from '@/hooks/routes';
import { useSpelling } from '@/hooks/useSpelling';
import type { SubmissionSummary } from '@/services/business/submissions';
import { cardSurface, space } from '@/theme';
import { SubmissionChips } from './SubmissionChips';

export function SubmissionRow({ summary }: { summary: SubmissionSummary }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { user } = useAccount();
  const go = useGo();
  const remove = useDeleteSubmission(summary);

  const { submission, title, formTitle, authorName } = summary;
  const { id } = submission;
  const isDraft = submission.status === 'draft';
  const facts = [
    title !== formTitle && formTitle,
    spelling.instant(submission.updatedAt),
    submission.userId !== user.id && authorName,
  ];
  return (
    <View style={styles.card}>
      <Tappable
        onPress={() =>
          isDraft ? go.navigate('Form', { draftId: id }) : go.navigate('Submission', { id })
        }
        style={styles.main}
      >
        <AppText kind="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText kind="note">{facts.filter(Boolean).join(' · ')}</AppText>
        <SubmissionChips summary={summary} />
      </Tappable>
      {isDraft && (
        <IconButton
          icon="trash-outline"
          color="bad"
          label={t('submission.deleteDraft', { title })}
          onPress={remove.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flexDirection: 'row', alignItems: 'center', paddingRight: space.s },
  main: { flex: 1, gap: space.xs, paddingLeft: space.l, paddingVertical: space.m },
});
