import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { MAX_FILE_MEGABYTES } from '../../domain/statements/limits';

const FEATURES = [
  { key: 'detection', icon: 'sparkles' },
  { key: 'review', icon: 'checkmark-done' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;

export function ImportIntro() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <EmptyState
          icon="document-text"
          title={t('import.intro.title')}
          message={t('import.intro.message', { megabytes: MAX_FILE_MEGABYTES })}
        />
      </Card>
      <ListCard>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="primary" />}
            title={t(`import.intro.${key}`)}
            subtitle={t(`import.intro.${key}Hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}
