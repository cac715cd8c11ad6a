import type { Problem } from '@waypost/domain/validation';

const WORDS: Record<Problem['code'], string> = {
  required: 'An answer is required',
  too_long: 'Has more characters than the limit of',
  no_match: "Does not match the field's pattern",
  not_a_number: 'Is not a number',
  ambiguous_number: 'Could be thousands or decimals; write it without a thousands separator',
  below_min: 'Is below the minimum of',
  above_max: 'Is above the maximum of',
  not_a_date: 'Is not one clear day; write it as YYYY-MM-DD',
  not_an_option: "Is not one of the field's options",
  too_many_photos: 'Has more photos than the limit of',
  wrong_type: 'Is the wrong kind of answer for this field',
};

export function describeProblem({ code, limit }: Problem): string {
  return limit === undefined ? WORDS[code] : `${WORDS[code]} ${limit}`;
}
