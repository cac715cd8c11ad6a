import { picturesIn, type Answer } from '@waypost/domain/answers';
import { placeText } from '@waypost/domain/answerText';
import type { FieldDef } from '@waypost/domain/forms';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/base/Fact';
import { LinkGroup } from '@/components/base/LinkGroup';
import { Row } from '@/components/base/Row';
import { SignaturePicture } from '@/components/capture/Picture';
import { ViewablePhoto } from '@/components/capture/ViewablePhoto';
import { useSpelling } from '@/hooks/useSpelling';
import type { SubmissionDetail } from '@/services/business/submissions';

/** A submission's answers, under the labels of the version that it was filled in on. */
export function AnswerList({ detail: { form, submission } }: { detail: SubmissionDetail }) {
  const { t } = useTranslation();
  const spelling = useSpelling();

  function contentOf({ type, label }: FieldDef, answer: Answer) {
    const pictures = picturesIn(answer);
    if (type === 'signature') {
      return pictures.map(({ id }) => <SignaturePicture key={id} id={id} label={label} />);
    }
    if (type !== 'photo') return spelling.answer(answer, type);
    return (
      <Row wraps>
        {pictures.map((picture, index) => (
          <ViewablePhoto
            key={picture.id}
            picture={picture}
            label={t('camera.photo', { number: index + 1 })}
          />
        ))}
      </Row>
    );
  }

  return (
    <>
      <LinkGroup title={t('submission.answers')}>
        {form.fields.map((field) => {
          const answer = submission.values[field.key];
          return (
            answer !== undefined && (
              <Fact key={field.key} label={field.label}>
                {contentOf(field, answer)}
              </Fact>
            )
          );
        })}
        {submission.location && (
          <Fact label={t('report.submittedFrom')}>{placeText(submission.location)}</Fact>
        )}
      </LinkGroup>
      <LinkGroup title={t('submission.additions')}>
        {Object.entries(submission.additions).map(([key, { label, value }]) => (
          <Fact key={key} label={label}>
            {spelling.answer(value)}
          </Fact>
        ))}
      </LinkGroup>
    </>
  );
}
