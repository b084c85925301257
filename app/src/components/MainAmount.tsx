import { useWindowDimensions } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { Text } from './ui/Text';

const MAX_FONT_SIZE = 46;
const HORIZONTAL_MARGIN = 48;
/** The average width of a bold character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const FRACTION_SIZE_RATIO = 0.6;

/** The large amount in a header, with its fraction smaller and grey. It shrinks to fit the screen. */
export function MainAmount({ amount, currency }: { amount: number; currency: string }) {
  const { formatMoney, decimalSeparator } = useFormat();
  const { width } = useWindowDimensions();
  const text = formatMoney(amount, currency);
  const fractionIndex = text.search(new RegExp(`\\${decimalSeparator}\\d+\\D*$`));
  const splitIndex = fractionIndex < 0 ? text.length : fractionIndex;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (width - HORIZONTAL_MARGIN) / (text.length * CHARACTER_WIDTH_RATIO),
  );
  return (
    <Text variant="hero" color="headerText" numberOfLines={1} style={{ fontSize }}>
      {text.slice(0, splitIndex)}
      <Text variant="hero" color="headerTextSecondary" style={{ fontSize: fontSize * FRACTION_SIZE_RATIO }}>
        {text.slice(splitIndex)}
      </Text>
    </Text>
  );
}
