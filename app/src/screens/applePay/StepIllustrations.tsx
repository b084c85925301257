import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

const ACTION_PARAMETERS = ['merchant', 'amount', 'card'] as const;

/** Sketches of the Shortcuts app. The step's text says the same, so screen readers skip them. */
function Sketch({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden className="gap-1.5 rounded-field bg-header p-2.5">
      {children}
    </View>
  );
}

function SketchRow({
  icon,
  label,
  isHighlighted,
}: {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
}) {
  return (
    <View
      className={`min-h-10 flex-row items-center gap-2 rounded-lg border-[1.5px] bg-headerControl px-2.5 py-1 ${isHighlighted ? 'border-primary' : 'border-headerControl'}`}
    >
      <Icon name={icon} size={18} color={isHighlighted ? 'primary' : 'headerTextSecondary'} />
      <Text variant="label" color={isHighlighted ? 'headerText' : 'headerTextSecondary'} className="flex-1">
        {label}
      </Text>
    </View>
  );
}

export function TriggerIllustration() {
  const { t } = useTranslation();
  return (
    <Sketch>
      <SketchRow icon="add-circle" label={t('applePay.shortcuts.newAutomation')} />
      <SketchRow isHighlighted icon="wallet" label={t('applePay.shortcuts.wallet')} />
    </Sketch>
  );
}

export function RunModeIllustration() {
  const { t } = useTranslation();
  return (
    <Sketch>
      <SketchRow icon="ellipse-outline" label={t('applePay.shortcuts.runAfterConfirmation')} />
      <SketchRow isHighlighted icon="checkmark-circle" label={t('applePay.shortcuts.runImmediately')} />
    </Sketch>
  );
}

export function ActionIllustration() {
  const { t } = useTranslation();
  return (
    <Sketch>
      <SketchRow icon="search" label={t('applePay.shortcuts.appName')} />
      <SketchRow isHighlighted icon="receipt" label={t('applePay.intent.title')} />
    </Sketch>
  );
}

export function ParametersIllustration() {
  const { t } = useTranslation();
  return (
    <Sketch>
      {ACTION_PARAMETERS.map((parameter) => (
        <View
          key={parameter}
          className="min-h-10 flex-row items-center justify-between gap-2 rounded-lg bg-headerControl px-2.5 py-1"
        >
          <Text variant="label" color="headerTextSecondary">
            {t(`applePay.intent.${parameter}`)}
          </Text>
          <View className="shrink rounded-md bg-primary px-2 py-0.5">
            <Text variant="caption" weight="semibold" color="onPrimary">
              {t(`applePay.shortcuts.${parameter}`)}
            </Text>
          </View>
        </View>
      ))}
    </Sketch>
  );
}
