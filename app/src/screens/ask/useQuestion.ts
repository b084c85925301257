import type { SpendingQuery } from '@tallyroll/common/api/ask';
import { ApiError } from '@tallyroll/common/api/errors';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { ServerUnreachableError } from '../../services/ApiClient';
import { selectEntitlementToken } from '../../store/premium/premiumSlice';
import { refreshEntitlement } from '../../store/premium/premiumThunks';

export type QuestionFailure = 'notUnderstood' | 'unreachable' | 'notVerified' | 'serverError';

export type QuestionRequest = { question: string } & (
  | { status: 'pending' }
  | { status: 'parsed'; query: SpendingQuery }
  | { status: 'failed'; failure: QuestionFailure }
);

function classifyFailure(error: unknown): QuestionFailure {
  if (error instanceof ServerUnreachableError) return 'unreachable';
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'questionNotUnderstood' || code === 'invalidRequest') return 'notUnderstood';
  return code === 'premiumRequired' ? 'notVerified' : 'serverError';
}

/** Holds the typed text and the request for the latest question. */
export function useQuestion() {
  const { apiClient } = useServices();
  const dispatch = useAppDispatch();
  const entitlementToken = useAppSelector(selectEntitlementToken);
  const [text, setText] = useState('');
  const [request, setRequest] = useState<QuestionRequest>();
  const latestRequestId = useRef(0);

  async function requestQuery(question: string, token: string): Promise<QuestionRequest> {
    try {
      return { question, status: 'parsed', query: await apiClient.askQuestion(question, token) };
    } catch (error) {
      const failure = classifyFailure(error);
      // A renewal replaces the token, so the next attempt can succeed.
      if (failure === 'notVerified') void dispatch(refreshEntitlement());
      return { question, status: 'failed', failure };
    }
  }

  async function askQuestion(typedText: string): Promise<void> {
    const question = typedText.trim();
    if (!question || !entitlementToken) return;
    const requestId = ++latestRequestId.current;
    Keyboard.dismiss();
    setText(question);
    setRequest({ question, status: 'pending' });
    const result = await requestQuery(question, entitlementToken);
    if (requestId === latestRequestId.current) setRequest(result);
  }

  function closeAnswer(): void {
    latestRequestId.current += 1;
    setText('');
    setRequest(undefined);
  }

  return { text, setText, request, askQuestion, closeAnswer };
}
