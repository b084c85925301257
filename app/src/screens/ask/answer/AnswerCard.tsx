import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Interpretation } from './Interpretation';
import { useAnswerText } from './useAnswerText';
import { Card, Divider } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import type { Answer } from '../../../domain/questions/answerQuery';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function AnswerCard({ question, answer }: { question: string; answer: Answer }) {
  const { t } = useTranslation();
  const { formatFigure, getCategoryNote, getSentence } = useAnswerText(answer);
  const categoryNote = getCategoryNote();
  useAnnouncement(getSentence());
  return (
    <Card className="gap-3">
      <View accessible className="gap-1">
        <Text variant="label" color="textSecondary">
          {question}
        </Text>
        {answer.matches.length > 0 ? (
          <Text testID="answer-figure" variant="figure" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {formatFigure(answer.figure)}
          </Text>
        ) : (
          <View className="flex-row items-center gap-3 py-2">
            <IconTile icon="search" />
            <Text variant="section" className="flex-1">
              {t('ask.nothingFound')}
            </Text>
          </View>
        )}
        <Text>{getSentence()}</Text>
        {categoryNote && <Text weight="semibold">{categoryNote}</Text>}
      </View>
      <Divider />
      <Interpretation answer={answer} />
    </Card>
  );
}
