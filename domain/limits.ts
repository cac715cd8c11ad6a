const KB = 1024;
const MB = 1024 * KB;

export const limits = {
  textCharacters: 20_000,
  submissionBytes: 128 * KB,
  batchItems: 500,
  batchBytes: 2 * MB,
  photoBytes: 15 * MB,
  photoPixels: 100_000_000,
  fieldsPerForm: 500,
  optionsPerField: 10_000,
  appDefinitionBytes: 5 * MB,
  adminFileBytes: 2 * MB,
  chatCharacters: 8_000,
  codeBytes: 2 * KB,
  titleCharacters: 200,
  noteCharacters: 4_000,
} as const;
