import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import type { Month } from '../../domain/calendar/calendarDates';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useOpenSpending } from '../../hooks/useOpenSpending';

export function SavingCard({ month, saving }: { month: Month; saving: number }) {
  const { t } = useTranslation();
  const { formatExact } = useBaseMoney();
  const openSpending = useOpenSpending();
  return (
    <ListCard>
      <ListRow
        title={t('reports.saving')}
        leading={<IconTile icon="pricetag" tone="primary" />}
        trailing={
          <Text variant="row" color="primaryText" isNumeric>
            {formatExact(saving)}
          </Text>
        }
        onPress={() => openSpending(month, t('reports.saving'), { hasSaving: true })}
      />
    </ListCard>
  );
}
