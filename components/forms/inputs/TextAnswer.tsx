import { useState } from 'react';
import { TextBox } from '@/components/ui/form/TextBox';
import type { AnswerInputProps } from './types';

export function TextAnswer({ field, answer, onChange, onLeave }: AnswerInputProps) {
  const stored = typeof answer === 'string' ? answer : '';
  const [typed, setTyped] = useState(stored);
  const isProse = field.type === 'text' && !field.regex;

  function type(text: string) {
    setTyped(text);
    onChange(text.trim());
  }

  return (
    <TextBox
      label={field.label}
      // The spaces being typed stay on screen. A scan replaces the lot.
      value={typed.trim() === stored ? typed : stored}
      onChangeText={type}
      onBlur={onLeave}
      multiline={isProse}
      scrollEnabled={false}
      autoCorrect={isProse}
      autoCapitalize={isProse ? 'sentences' : 'none'}
    />
  );
}
