import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { normalizeValues } from '../../../utils/normalizeValues';

interface SparklineProps {
  /** Evenly spaced values, oldest first. Fewer than two draw nothing. */
  values: readonly (number | string)[];
  color: ColorName;
  width: number;
  height: number;
}

const STROKE_WIDTH = 1.5;

/** A decorative trend line of two SVG paths, light enough for each row of a list. */
export const Sparkline = memo(function Sparkline({ values, color, width, height }: SparklineProps) {
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  if (values.length < 2) return <Svg aria-hidden width={width} height={height} />;

  const points = normalizeValues(values.map(Number)).map((ratio, index) => {
    const x = (index / (values.length - 1)) * width;
    const y = STROKE_WIDTH + (1 - ratio) * (height - 2 * STROKE_WIDTH);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const linePath = `M${points.join('L')}`;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.22} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
