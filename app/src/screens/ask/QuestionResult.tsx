import type { SpendingQuery } from '@tallyroll/common/api/ask';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerView } from './answer/AnswerView';
import { ExampleList } from './ExampleQuestions';
import { useFocusedSelector } from './useFocusedSelector';
import type { QuestionFailure, QuestionRequest } from './useQuestion';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton, Skeleton } from '../../components/ui/Skeleton';
import { answerQuery } from '../../domain/questions/answerQuery';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategories } from '../../store/categories/categoriesSlice';
import { selectLedger } from '../../store/ledger/ledgerReducer';
import { selectToday } from '../../store/runtime/runtimeSlice';

interface QuestionProps {
  question: string;
  onAsk(question: string): void;
}

const FAILURE_ICONS = {
  unreachable: 'cloud-offline',
  notVerified: 'lock-closed',
  serverError: 'alert-circle',
} as const;

function AnswerSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <Skeleton width="50%" height={34} />
        <Skeleton width="90%" />
        <View className="flex-row gap-2 pt-3">
          <Skeleton width={96} height={24} borderRadius={12} />
          <Skeleton width={72} height={24} borderRadius={12} />
        </View>
      </Card>
      <ListSkeleton />
    </>
  );
}

function FailedQuestion({ failure, question, onAsk }: QuestionProps & { failure: QuestionFailure }) {
  const { t } = useTranslation();
  const text = { title: t(`ask.failures.${failure}.title`), message: t(`ask.failures.${failure}.message`) };
  useAnnouncement(text.title);
  if (failure === 'notUnderstood') {
    return (
      <>
        <Card>
          <EmptyState icon="help" tone="neutral" {...text} />
        </Card>
        <ExampleList onSelect={onAsk} />
      </>
    );
  }
  return (
    <Card>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        tone="warning"
        {...text}
        action={{ label: t('common.retry'), onPress: () => onAsk(question) }}
      />
    </Card>
  );
}

/** The answer follows the ledger, so it is current after a transaction is edited from its list. */
function ParsedQuestion({ query, question, onAsk }: QuestionProps & { query: SpendingQuery }) {
  const ledger = useFocusedSelector(selectLedger);
  const categories = useAppSelector(selectCategories);
  const today = useAppSelector(selectToday);
  const answer = useMemo(
    () => answerQuery(question, query, { ledger, categories, today }),
    [categories, ledger, query, question, today],
  );
  if (!answer) return <FailedQuestion failure="notUnderstood" question={question} onAsk={onAsk} />;
  return <AnswerView question={question} answer={answer} />;
}

export function QuestionResult({
  request,
  onAsk,
}: {
  request: QuestionRequest;
  onAsk(question: string): void;
}) {
  const questionProps = { question: request.question, onAsk };
  if (request.status === 'pending') return <AnswerSkeleton />;
  if (request.status === 'failed') return <FailedQuestion failure={request.failure} {...questionProps} />;
  return <ParsedQuestion query={request.query} {...questionProps} />;
}
