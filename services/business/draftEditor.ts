import {
  isAnswered,
  picturesIn,
  type Answer,
  type Answers,
  type PhotoAnswer,
  type Place,
} from '@waypost/domain/answers';
import { photoLimit, type FieldDef, type FormDef } from '@waypost/domain/forms';
import { checkAnswers, type Problem } from '@waypost/domain/validation';
import { carryOver } from '@waypost/domain/versions';
import pLimit from 'p-limit';
import type { Core } from '../core';
import type { Photo } from '../database/repositories/photos';
import type { LocalSubmission } from '../database/repositories/submissions';
import { createDraftStorage } from './draftStorage';
import { createFieldStores } from './fieldStores';
import type { Mark } from './marks';
import type { Photos } from './photos';

/** One draft while it is being filled in. */
export function createDraftEditor(
  core: Core,
  photos: Photos,
  form: FormDef,
  draft: LocalSubmission,
  onClose: () => void,
) {
  const storage = createDraftStorage(core, photos);
  const fields = createFieldStores(form, draft.values);
  // Writes take turns, so that a slow autosave can never land on top of a photo or a Submit.
  const inTurn = pLimit(1);
  let edits = 0;
  let savedEdits = 0;
  let isFinished = false;

  const picturesOf = (field: FieldDef) => picturesIn(fields.of(field).getState().answer);

  async function store(changes: Partial<Answers> = {}, newPhotos?: Photo[]) {
    const editsNow = edits;
    const values = Object.entries({ ...fields.answers(), ...changes }).filter(
      (entry): entry is [string, Answer] => isAnswered(entry[1]),
    );
    await storage.save({ ...draft, values: Object.fromEntries(values) }, newPhotos);
    savedEdits = editsNow;
  }

  /** A picture is shown only once its file and the draft that names it are both safe. */
  async function storePictures(field: FieldDef, pictures: PhotoAnswer[], newPhotos: Photo[] = []) {
    const answer = field.type === 'signature' ? pictures.at(-1) : pictures;
    try {
      await store({ [field.key]: answer }, newPhotos);
    } catch (error) {
      await photos.removeFiles(newPhotos);
      throw error;
    }
    fields.setAnswer(field, answer);
  }

  function save(): Promise<void> {
    return inTurn(async () => {
      if (!isFinished && savedEdits !== edits) await store();
    });
  }

  return {
    draft,
    form,
    fields,
    save,

    setAnswer(field: FieldDef, answer: Answer | undefined) {
      edits += 1;
      fields.setAnswer(field, answer);
    },

    /** Adds a photo, unless the field is full, or replaces a signature. */
    addPicture: (field: FieldDef, temporaryUri: string) =>
      inTurn(async () => {
        if (isFinished || picturesOf(field).length >= photoLimit(field)) return;
        const photo = await photos.keep(temporaryUri, draft.id, []);
        await storePictures(field, [...picturesOf(field), { id: photo.id }], [photo]);
      }),

    removePicture: (field: FieldDef, id: string) =>
      inTurn(() =>
        storePictures(
          field,
          picturesOf(field).filter((picture) => picture.id !== id),
        ),
      ),

    /**
     * Each save is a new copy with its own id. Without marks, the photo goes back to its original.
     */
    setMarkup: (
      field: FieldDef,
      id: string,
      flattened: { uri: string; marks: Mark[] } | undefined,
    ) =>
      inTurn(async () => {
        const copy = flattened && (await photos.keep(flattened.uri, draft.id, flattened.marks));
        const marked = copy ? { id, annotatedId: copy.id } : { id };
        await storePictures(
          field,
          picturesOf(field).map((picture) => (picture.id === id ? marked : picture)),
          copy && [copy],
        );
      }),

    async marksOn(field: FieldDef, id: string): Promise<Mark[]> {
      const copyId = picturesOf(field).find((picture) => picture.id === id)?.annotatedId;
      const kept = await core.db.read((repositories) => repositories.photos.ofSubmission(draft.id));
      return kept.find((photo) => photo.id === copyId)?.marks ?? [];
    },

    /** Returns the problems that blocked it, by field key. With none, the submission is queued. */
    submit: (place: Place | null = null): Promise<Map<string, Problem>> =>
      inTurn(async () => {
        const { answers, problems } = checkAnswers(form, fields.answers());
        fields.showProblems(problems);
        const isSecondTap = isFinished && savedEdits === edits;
        if (problems.size === 0 && !isSecondTap) {
          await storage.submit({ ...draft, values: answers }, place);
          isFinished = true;
          savedEdits = edits;
        }
        return problems;
      }),

    /** Stores the draft on another version of its form. Resume it to carry on. */
    moveTo: (current: FormDef) =>
      inTurn(async () => {
        const { answers } = carryOver(form, current, fields.answers());
        await storage.save({
          ...draft,
          appId: current.appId,
          formVersion: current.version,
          values: answers,
        });
        isFinished = true;
      }),

    close: () => save().finally(onClose),
  };
}
export type DraftEditor = ReturnType<typeof createDraftEditor>;
