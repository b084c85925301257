import { Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetProps } from './widgetProps';

/**
 * The 'widget' directive sends this function's source to the widget extension, where it can use only its
 * arguments and @expo/ui. WidgetKit's placeholder has no props. The extension cannot read the app's fonts.
 */
export function IosWidget(props: Partial<WidgetProps>, environment: WidgetEnvironment) {
  'widget';
  const { title = '', amount = '', note, budgetLabel, budgetRatio, url = '' } = props;
  const {
    backgroundColor = 'black',
    textColor = 'white',
    secondaryTextColor = 'gray',
    accentColor = 'green',
  } = props;
  const createTextStyle = (size: number, weight: 'medium' | 'bold', color: string) => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];
  const fullSize = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' });
  // Before iOS 17 a widget has neither margins nor a container background.
  const container = environment.widgetContentMargins?.top
    ? [fullSize, containerBackground(backgroundColor, 'widget')]
    : [
        padding({ all: 16 }),
        fullSize,
        background(backgroundColor),
        containerBackground(backgroundColor, 'widget'),
      ];

  return (
    <VStack alignment="leading" spacing={4} modifiers={url ? [...container, widgetURL(url)] : container}>
      <Image systemName="scroll.fill" size={18} color={accentColor} />
      <Spacer />
      <Text modifiers={createTextStyle(13, 'medium', secondaryTextColor)}>{title}</Text>
      <Text modifiers={[...createTextStyle(30, 'bold', textColor), privacySensitive()]}>{amount}</Text>
      {note ? <Text modifiers={createTextStyle(11, 'medium', secondaryTextColor)}>{note}</Text> : null}
      {budgetLabel ? <ProgressView value={budgetRatio} modifiers={[tint(accentColor)]} /> : null}
      {budgetLabel ? (
        <Text modifiers={[...createTextStyle(13, 'medium', accentColor), privacySensitive()]}>
          {budgetLabel}
        </Text>
      ) : null}
    </VStack>
  );
}
