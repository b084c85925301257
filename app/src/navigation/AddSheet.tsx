import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../components/ui/IconTile';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { useAddActions } from '../hooks/useAddActions';

export function AddSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const actions = useAddActions();
  return (
    <Sheet title={t('common.add.title')} onClose={onClose}>
      <View>
        {Object.values(actions).map((action) => (
          <ListRow
            key={action.icon}
            title={action.title}
            subtitle={action.subtitle}
            leading={<IconTile icon={action.icon} tone={action === actions.scan ? 'primary' : 'neutral'} />}
            onPress={() => {
              onClose();
              action.open();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
