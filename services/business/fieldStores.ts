import { isAnswered, type Answer, type Answers } from '@waypost/domain/answers';
import type { FieldDef, FormDef } from '@waypost/domain/forms';
import { problemWith, type Problem } from '@waypost/domain/validation';
import { dependantsOf, isVisible } from '@waypost/domain/visibility';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FieldState {
  answer: Answer | undefined;
  problem: Problem | undefined;
  isVisible: boolean;
}

/**
 * A store for each field, so that a keystroke redraws only that field and those that depend on it.
 */
export function createFieldStores(form: FormDef, initial: Answers) {
  const answers = { ...initial };
  const stores = new Map<string, StoreApi<FieldState>>();

  function of(field: FieldDef): StoreApi<FieldState> {
    let store = stores.get(field.key);
    if (!store) {
      const answer = answers[field.key];
      // A prefilled or resumed answer is checked at once. An empty field waits until it is left.
      const problem =
        isAnswered(answer) && answer !== false ? problemWith(field, answer) : undefined;
      store = createStore(() => ({ answer, problem, isVisible: isVisible(form, field, answers) }));
      stores.set(field.key, store);
    }
    return store;
  }

  function validate(field: FieldDef) {
    of(field).setState({ problem: problemWith(field, answers[field.key]) });
  }

  return {
    of,
    validate,
    answers: (): Answers => ({ ...answers }),

    setAnswer(field: FieldDef, answer: Answer | undefined) {
      if (isAnswered(answer)) answers[field.key] = answer;
      else delete answers[field.key];
      // An error clears as soon as it is fixed, but none appears in the middle of typing.
      of(field).setState(({ problem }) => ({
        answer: answers[field.key],
        problem: problem && problemWith(field, answer),
      }));
      for (const dependant of dependantsOf(form, field.key)) {
        of(dependant).setState({ isVisible: isVisible(form, dependant, answers) });
      }
    },

    showProblems(problems: Map<string, Problem>) {
      for (const field of form.fields) {
        const problem = problems.get(field.key);
        if (problem !== of(field).getState().problem) of(field).setState({ problem });
      }
    },
  };
}
