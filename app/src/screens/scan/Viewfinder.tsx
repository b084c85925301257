import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectRemainingScanCount } from '../../store/scans/scanSelectors';

const CORNER_CLASS_NAMES = [
  'left-5 top-5 rounded-tl-lg border-l-[3px] border-t-[3px]',
  'right-5 top-5 rounded-tr-lg border-r-[3px] border-t-[3px]',
  'bottom-5 left-5 rounded-bl-lg border-b-[3px] border-l-[3px]',
  'bottom-5 right-5 rounded-br-lg border-b-[3px] border-r-[3px]',
];

export function FrameCorners() {
  return CORNER_CLASS_NAMES.map((className) => (
    <View key={className} pointerEvents="none" className={`absolute h-8 w-8 border-primary ${className}`} />
  ));
}

/** The rounded area that holds the camera, with the number of free scans on top. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const remainingScanCount = useAppSelector(selectRemainingScanCount);
  return (
    <View className="mx-5 flex-1 overflow-hidden rounded-header bg-headerControl">
      {children}
      {Number.isFinite(remainingScanCount) && (
        <View pointerEvents="none" className="absolute inset-x-3 top-2.5 items-center">
          <View className="rounded-full bg-header px-3.5 py-2">
            <Text variant="caption" weight="medium" color="headerText" className="text-center">
              {t('scan.remainingScans', { count: remainingScanCount })}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
