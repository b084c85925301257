import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { Banner } from './ui/Banner';
import { flushStorage } from '../store/persistence/flushStorage';
import { selectHasWriteFailed } from '../store/runtime/runtimeSlice';

const TITLE_ROW_HEIGHT = 76;

/** Floats over every screen, below its title, for as long as changes are in memory only. */
export function WriteFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  if (!useAppSelector(selectHasWriteFailed)) return null;
  return (
    <View
      className="absolute inset-x-4 rounded-[13px] border border-danger"
      style={{ top: top + TITLE_ROW_HEIGHT }}
    >
      <Banner
        icon="warning"
        tone="danger"
        message={t('common.writeFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(flushStorage()) }}
      />
    </View>
  );
}
