import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useAddActions } from '../../hooks/useAddActions';

/** Home while there are no transactions. */
export function FirstSteps() {
  const { t } = useTranslation();
  const actions = useAddActions();
  return (
    <>
      <Card>
        <EmptyState
          icon="receipt-outline"
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{ label: actions.scan.title, icon: actions.scan.icon, onPress: actions.scan.open }}
        />
      </Card>
      <ListCard>
        {[actions.import, actions.manual].map(({ icon, title, subtitle, open }) => (
          <ListRow
            key={icon}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
            onPress={open}
          />
        ))}
      </ListCard>
    </>
  );
}
