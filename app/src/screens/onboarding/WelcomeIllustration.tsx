import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CATEGORY_COLOR_VALUES } from '../../constants/categoryColors';
import palette from '../../constants/palette.json';

const { surface, track, text, primary, headerControl } = palette.light;

const RECEIPT_OUTLINE = `M52 16 h96 v132 ${'l-8 7 l-8 -7 '.repeat(6)} z`;
const SCAN_FRAME = 'M26 34 V6 h28 M146 6 h28 v28 M174 136 v28 h-28 M54 164 H26 v-28';
const ITEM_WIDTHS = [44, 32, 50, 38];
const DISCOUNTED_ITEM_INDEX = 2;

const RING = { cx: 270, cy: 85, r: 42, fill: 'none', strokeWidth: 20 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const RING_SEGMENTS = [
  { color: primary, start: 0, share: 0.42 },
  { color: CATEGORY_COLOR_VALUES.orange.dark, start: 0.42, share: 0.24 },
  { color: CATEGORY_COLOR_VALUES.blue.dark, start: 0.66, share: 0.19 },
  { color: CATEGORY_COLOR_VALUES.violet.dark, start: 0.85, share: 0.15 },
];

/** A receipt in a scan frame that turns into a ring of categories. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden className="py-2">
      <Svg width="100%" height={160} viewBox="16 0 320 170">
        <Path
          d={SCAN_FRAME}
          stroke={primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <G transform="rotate(-4 100 85)">
          <Path d={RECEIPT_OUTLINE} fill={surface} />
          <Rect x={78} y={29} width={44} height={8} rx={4} fill={text} />
          {ITEM_WIDTHS.map((width, index) => (
            <G key={width} transform={`translate(0 ${53 + index * 15})`}>
              <Rect x={63} width={width} height={6} rx={3} fill={track} />
              <Rect
                x={121}
                width={16}
                height={6}
                rx={3}
                fill={index === DISCOUNTED_ITEM_INDEX ? primary : track}
              />
            </G>
          ))}
          <Rect x={63} y={123} width={26} height={8} rx={4} fill={text} />
          <Rect x={111} y={123} width={26} height={8} rx={4} fill={text} />
        </G>
        <Path
          d="M180 85 h22 m-8 -8 l8 8 l-8 8"
          stroke={surface}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={RING.cx} cy={RING.cy} r={26} fill={headerControl} />
        <G transform={`rotate(-90 ${RING.cx} ${RING.cy})`}>
          {RING_SEGMENTS.map(({ color, start, share }) => (
            <Circle
              key={color}
              {...RING}
              stroke={color}
              strokeDasharray={[share * CIRCUMFERENCE - 4, CIRCUMFERENCE]}
              strokeDashoffset={-start * CIRCUMFERENCE}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
