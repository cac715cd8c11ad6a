import { Refusal, type RefusalCode } from '@waypost/domain/refusals';

type FailureCode =
  | 'unreachable'
  | 'not_our_server'
  | 'photo_missing'
  | 'storage_full'
  | 'answers_too_large'
  | 'already_submitted'
  | 'sign_in_cancelled'
  | 'report_needs_server'
  | 'report_failed'
  | 'interrupted'
  | 'unexpected';

/** Something that went wrong on the phone's side. What the server refuses is a `Refusal`. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

/** Why something did not work, in a form that can be stored. Screens translate the code. */
export interface Reason {
  code: FailureCode | RefusalCode;
  message: string;
}

export function reasonFor(error: unknown): Reason {
  if (error instanceof Failure || error instanceof Refusal) {
    return { code: error.code, message: error.message };
  }
  const message = String(error);
  return {
    code: /disk is full|no space|enough space|ENOSPC/i.test(message)
      ? 'storage_full'
      : 'unexpected',
    message,
  };
}

export function meansOffline(reason: Reason | null | undefined): boolean {
  return reason?.code === 'unreachable' || reason?.code === 'not_our_server';
}
