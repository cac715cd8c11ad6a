import { create } from 'zustand';

interface Question {
  title: string;
  lines?: string[];
  action: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  answer(isConfirmed: boolean): void;
}

export const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Shows the app's one dialog, and resolves with whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean) {
      useOpenQuestion.setState({ question: null });
      resolve(isConfirmed);
    }
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}
