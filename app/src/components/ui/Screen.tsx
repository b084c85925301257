import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** The padding under scrolling content that keeps its end clear of the raised "+" and the home indicator. */
export const SCROLL_BOTTOM_PADDING = 56;

interface ScreenProps {
  header: ReactNode;
  /** The main action. The keyboard and the home indicator never cover it. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualised list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Returns the padding that keeps a bottom panel clear of the home indicator, which an open keyboard covers. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 12 : Math.max(bottom, 16);
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const bottomPadding = useBottomPadding();
  return (
    <View className="flex-1 bg-background">
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              gap: 12,
              padding: 16,
              paddingBottom: footer ? 16 : SCROLL_BOTTOM_PADDING,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className="gap-2.5 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomPadding }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
