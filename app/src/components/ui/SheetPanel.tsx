import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useBottomPadding } from './Screen';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

export interface SheetProps {
  title?: string;
  onClose(): void;
  /** Replaces the close button beside the title. */
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** Gives the sheet the full height and leaves scrolling to `children`, for a virtualised list. */
  isTall?: boolean;
  children: ReactNode;
}

/** The scrim and the sliding panel of a bottom sheet. Screens use Sheet. */
export function SheetPanel({ title, onClose, headerAction, footer, isTall, children }: SheetProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 16 }}
      >
        <Animated.View style={[{ flexShrink: 1, flexGrow: isTall ? 1 : 0 }, slideStyle]}>
          <View
            className="shrink grow rounded-t-header bg-surface pt-3"
            style={{ paddingBottom: bottomPadding }}
            onAccessibilityEscape={onClose}
          >
            {title ? (
              <View className="min-h-[52px] flex-row items-center gap-3 pb-2 pl-5 pr-3">
                <Text role="heading" variant="section" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                {headerAction === undefined ? (
                  <IconButton icon="close" variant="secondary" label={t('common.close')} onPress={onClose} />
                ) : (
                  headerAction
                )}
              </View>
            ) : null}
            {isTall ? (
              <View className="flex-1 gap-2 px-5">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 12, paddingHorizontal: 20 }}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View className="gap-2.5 px-5 pt-4">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}
