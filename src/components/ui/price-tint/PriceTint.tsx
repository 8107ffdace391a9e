import Decimal from 'decimal.js';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { durations, radii, spacing } from '../../../styles/tokens';

interface PriceTintProps {
  /** A recycled list row receives another symbol, which is not a price change. */
  symbol: string;
  price: string;
  children: ReactNode;
}

/** Briefly tints the background of `children` in the direction of each price change. */
export function PriceTint({ symbol, price, children }: PriceTintProps) {
  const { upTint, downTint } = useTheme().colors;
  const previous = useRef({ symbol, price });
  // From 1 (rise) or -1 (fall) to 0.
  const intensity = useSharedValue(0);

  useEffect(() => {
    const direction =
      previous.current.symbol === symbol
        ? new Decimal(price).comparedTo(previous.current.price)
        : 0;
    previous.current = { symbol, price };
    intensity.set(
      direction === 0
        ? 0
        : withSequence(
            withTiming(direction, { duration: 0 }),
            withTiming(0, { duration: durations.priceTint }),
          ),
    );
  }, [intensity, price, symbol]);

  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(intensity.get()),
    backgroundColor: intensity.get() > 0 ? upTint : downTint,
  }));

  return (
    <View>
      <Animated.View style={[styles.tint, tintStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xxs,
    right: -spacing.xxs,
    borderRadius: radii.xs,
  },
});
