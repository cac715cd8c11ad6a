import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

// A database error's other fields can quote the row, and so someone's answers.
function describeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
