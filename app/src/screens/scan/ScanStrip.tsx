import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { ReceiptScan } from '../../domain/receipts/receiptScan';

const STATE_BADGES = {
  queued: { icon: 'time', className: 'bg-headerTextSecondary' },
  uploading: { icon: 'cloud-upload', className: 'bg-headerText' },
  reading: { icon: 'sync', className: 'bg-headerText' },
  done: { icon: 'checkmark', className: 'bg-primary' },
  failed: { icon: 'alert', className: 'bg-headerDanger' },
} as const;

/** The photos of the batch, each with its state. */
export function ScanStrip({
  scans,
  onPress,
}: {
  scans: readonly ReceiptScan[];
  onPress(scan: ReceiptScan): void;
}) {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 18, paddingTop: 6 }}
      >
        {scans.map((scan, index) => {
          const stateLabel = t(`scan.states.${scan.state}`);
          return (
            <Touchable
              key={scan.id}
              aria-label={`${t('scan.photoNumber', { number: index + 1 })}: ${stateLabel}`}
              onPress={() => onPress(scan)}
              className="min-w-[62px] items-center gap-1"
            >
              <View>
                <PhotoThumbnail scanId={scan.id} width={56} height={62} />
                <View
                  className={`absolute -right-1.5 -top-1.5 h-[22px] w-[22px] items-center justify-center rounded-full ${STATE_BADGES[scan.state].className}`}
                >
                  <Icon name={STATE_BADGES[scan.state].icon} size={14} color="onPrimary" />
                </View>
              </View>
              <Text variant="tab" color="headerText">
                {stateLabel}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
