import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { useNow } from '../../../hooks/useNow';
import { fontFamilies, radii } from '../../../styles/tokens';
import { DAY_MS, HOUR_MS } from '../../../utils/durations';
import { Text } from '../../ui/text/Text';
import { AnimatedText, createTextProps } from '../drawing/AnimatedText';
import type { ChartFrame } from '../geometry/frame';
import { LABEL_HEIGHT } from '../geometry/labelText';
import type { ChartLayout } from '../geometry/types';

interface LastPriceLabelProps {
  frame: DerivedValue<ChartFrame>;
  layout: ChartLayout;
  closeTime: number;
  /** A price that is not live is grey and has no countdown. */
  isLive: boolean;
}

const AXIS_INSET = 2;

function Countdown({ closeTime }: { closeTime: number }) {
  const { t } = useTranslation('chart');
  const remainingMs = Math.max(0, Math.ceil((closeTime - useNow()) / 1000) * 1000);
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const clock = new Date(remainingMs).toISOString().slice(hours > 0 ? 11 : 14, 19);

  return (
    <Text
      testID="chart-countdown"
      variant="micro"
      color="textOnFill"
      align="center"
      mono
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.countdown}
    >
      {days > 0 ? t('plot.countdownDays', { days, hours }) : clock}
    </Text>
  );
}

export function LastPriceLabel({ frame, layout, closeTime, isLive }: LastPriceLabelProps) {
  const { up, down, textMuted, textOnFill } = useTheme().colors;
  const isFocused = useIsFocused();

  const textProps = useAnimatedProps(() => createTextProps(frame.get().lastPrice.text));
  const placement = useAnimatedStyle(() => {
    const { y, isUp } = frame.get().lastPrice;
    const liveColor = isUp ? up : down;
    return {
      backgroundColor: isLive ? liveColor : textMuted,
      transform: [{ translateY: y - LABEL_HEIGHT / 2 }],
    };
  });
  const bounds = { left: layout.plotWidth + AXIS_INSET, width: layout.axisWidth - 2 * AXIS_INSET };

  return (
    <Animated.View style={[styles.label, bounds, placement]}>
      <AnimatedText
        testID="chart-last-price"
        animatedProps={textProps}
        style={[styles.price, { color: textOnFill }]}
      />
      {isLive && isFocused && <Countdown closeTime={closeTime} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, borderRadius: radii.xs },
  price: { width: '100%', textAlign: 'center', fontFamily: fontFamilies.mono.semibold },
  countdown: { marginTop: -3, marginBottom: 1 },
});
