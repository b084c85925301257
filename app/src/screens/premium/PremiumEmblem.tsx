import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import palette from '../../constants/palette.json';

const { surface, track, text, primary, onPrimary, headerTrack, headerTextSecondary } = palette.light;

const RECEIPT_OUTLINE = `M22 14 h44 v60 ${'l-5.5 5 l-5.5 -5 '.repeat(4)} z`;
const SPARKLE = 'M0 -10 Q1.5 -1.5 10 0 Q1.5 1.5 0 10 Q-1.5 1.5 -10 0 Q-1.5 -1.5 0 -10 z';
const ITEM_WIDTHS = [22, 15, 19];

/** A fan of receipts with a sparkle, for the black header. */
export function PremiumEmblem() {
  return (
    <View aria-hidden>
      <Svg width={96} height={92} viewBox="0 0 96 92">
        <Path d={RECEIPT_OUTLINE} fill={headerTrack} transform="rotate(-20 44 76)" />
        <Path d={RECEIPT_OUTLINE} fill={headerTextSecondary} transform="rotate(-7 44 76)" />
        <G transform="rotate(7 44 76)">
          <Path d={RECEIPT_OUTLINE} fill={surface} />
          <Rect x={33} y={22} width={22} height={5} rx={2.5} fill={text} />
          {ITEM_WIDTHS.map((width, index) => (
            <G key={width} transform={`translate(0 ${36 + index * 9})`}>
              <Rect x={28} width={width} height={4} rx={2} fill={track} />
              <Rect x={53} width={7} height={4} rx={2} fill={primary} />
            </G>
          ))}
        </G>
        <Circle cx={72} cy={70} r={18} fill={primary} stroke={onPrimary} strokeWidth={3} />
        <Path d={SPARKLE} fill={onPrimary} transform="translate(72 70) scale(1.1)" />
        <Path d={SPARKLE} fill={primary} transform="translate(86 14) scale(0.8)" />
        <Path d={SPARKLE} fill={surface} transform="translate(89 34) scale(0.4)" />
      </Svg>
    </View>
  );
}
