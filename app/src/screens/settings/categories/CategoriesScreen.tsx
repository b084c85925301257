import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '../../../components/CategoryTile';
import { Button } from '../../../components/ui/Button';
import { ListCard } from '../../../components/ui/Card';
import { StackHeader } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { useCategories } from '../../../hooks/useCategories';
import type { ScreenProps } from '../../../navigation/types';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { categories } = useCategories();
  return (
    <Screen
      header={<StackHeader title={t('settings.categories.title')} />}
      footer={
        <Button
          label={t('settings.categories.add')}
          icon="add"
          onPress={() => navigation.navigate('CategoryForm')}
        />
      }
    >
      <ListCard>
        {categories.map((category) => (
          <View key={category.id} className={category.parentId ? 'pl-7' : 'pl-0'}>
            <ListRow
              leading={<CategoryTile category={category} size={40} />}
              title={category.label}
              onPress={() => navigation.navigate('CategoryForm', { categoryId: category.id })}
            />
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}
