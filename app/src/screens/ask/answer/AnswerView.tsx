import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnswerCard } from './AnswerCard';
import { GroupRanking } from './GroupRanking';
import { RatePendingBanner } from '../../../components/RatePendingBanner';
import { TransactionRow } from '../../../components/TransactionRow';
import { ListCard } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import type { Answer } from '../../../domain/questions/answerQuery';
import { getMatchedText } from '../../../domain/search/getMatchedText';

const VISIBLE_MATCH_COUNT = 10;

export function AnswerView({ question, answer }: { question: string; answer: Answer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matches, groups, filter, isIncome, pendingCount } = answer;
  const openAll = () => navigation.navigate('TransactionList', { title: question, filter });
  return (
    <>
      <AnswerCard question={question} answer={answer} />
      <RatePendingBanner count={pendingCount} />
      {groups.length > 0 && <GroupRanking answer={answer} />}
      {matches.length > 0 && (
        <Section
          title={t('common.tabs.Transactions')}
          action={{ label: t('common.seeAll'), onPress: openAll }}
        >
          <ListCard>
            {matches.slice(0, VISIBLE_MATCH_COUNT).map((match) => (
              <TransactionRow
                key={match.transaction.id}
                transaction={match.transaction}
                hasDate
                detail={getMatchedText(match)}
                partialAmount={isIncome ? undefined : match.amount}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
