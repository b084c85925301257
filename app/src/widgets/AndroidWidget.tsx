import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { createWidgetProps, type HexColor, type WidgetProps } from './widgetProps';
import { getFontFamily } from '../constants/fonts';
import type { WidgetEntry } from '../services/HomeWidget';

/** The library finds a font by the name of its file, which app/plugins/widgetPlugins.ts copies. */
const FONT_FILE_SUFFIXES = { medium: '500Medium', bold: '700Bold' };
const BAR_HEIGHT = 8;

function BudgetProgress({ budgetRatio, accentColor, trackColor }: WidgetProps) {
  const percent = Math.round(budgetRatio * 100);
  const partStyle = { width: 0, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <FlexWidget
      style={{
        ...partStyle,
        width: 'match_parent',
        flexDirection: 'row',
        marginVertical: 6,
        backgroundColor: trackColor,
      }}
    >
      <FlexWidget style={{ ...partStyle, flex: percent, backgroundColor: accentColor }} />
      <FlexWidget style={{ ...partStyle, flex: 100 - percent }} />
    </FlexWidget>
  );
}

/** The library calls widget components as plain functions, so they cannot use hooks. */
export function AndroidWidget({ entry }: { entry: WidgetEntry | undefined }) {
  const props = createWidgetProps(entry);
  const { title, amount, note, budgetLabel } = props;

  function createTextStyle(text: string, fontSize: number, weight: 'medium' | 'bold', color: HexColor) {
    const fontFamily = getFontFamily(entry?.language ?? 'en', weight, text).replace(
      `-${weight}`,
      `_${FONT_FILE_SUFFIXES[weight]}`,
    );
    return { fontFamily, fontSize, color };
  }

  const renderCaption = (text: string, color: HexColor) =>
    text && (
      <TextWidget
        text={text}
        maxLines={1}
        truncate="END"
        style={createTextStyle(text, 13, 'medium', color)}
      />
    );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: props.url }}
      accessibilityLabel={[title, amount, note, budgetLabel].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: 20,
        backgroundColor: props.backgroundColor,
      }}
    >
      {renderCaption(title, props.secondaryTextColor)}
      <TextWidget
        text={amount}
        maxLines={1}
        style={{
          ...createTextStyle(amount, 30, 'bold', props.textColor),
          width: 'match_parent',
          height: 40,
          adjustsFontSizeToFit: true,
        }}
      />
      {renderCaption(note, props.secondaryTextColor)}
      {budgetLabel && <BudgetProgress {...props} />}
      {renderCaption(budgetLabel, props.accentColor)}
    </FlexWidget>
  );
}
