import type { Decision, WorkflowRun } from '@waypost/domain/workflows';
import { useState } from 'react';
import { useServices } from '@/contexts/session';
import { useAction } from '../useAction';

export function useDecision(run: WorkflowRun) {
  const { approvals } = useServices();
  const [comment, setComment] = useState('');
  const [triedToReject, setTriedToReject] = useState(false);
  const hasComment = comment.trim() !== '';

  const decide = useAction(async (decision: Decision['decision']) => {
    const lacksComment = decision === 'reject' && !hasComment;
    setTriedToReject(lacksComment);
    if (!lacksComment) await approvals.decide(run, decision, comment);
  });

  return { comment, setComment, needsComment: triedToReject && !hasComment, decide };
}
