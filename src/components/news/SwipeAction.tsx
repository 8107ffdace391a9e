import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, spacing } from '../../styles/tokens';
import { triggerImpactHaptic } from '../../utils/haptics';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  onTrigger: () => void;
  /** The test ID of the gesture. */
  testID: string;
  children: ReactNode;
}

/** In points. A release beyond this distance triggers the action. */
const TRIGGER_DISTANCE = 72;
const ACTIVATION_DISTANCE = 12;
const ACTION_WIDTH = 88;
/** Beyond the action's width, the row follows the finger at this ratio. */
const OVERSHOOT_RATIO = 0.25;

/**
 * Triggers an action when `children` are swiped left, then slides them back. Unlike a `Swipeable`,
 * it never stays open. Assistive technology needs a separate control for the action.
 */
export function SwipeAction({ icon, label, onTrigger, testID, children }: SwipeActionProps) {
  const styles = useStyles();
  const distance = useSharedValue(0);
  // Fixed for the duration of a swipe, because `onTrigger` changes the props while the row returns.
  const [action, setAction] = useState<{ icon: LucideIcon; label: string } | null>(null);
  const showAction = () => setAction({ icon, label });
  const hideAction = () => setAction(null);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(showAction))
    .onUpdate(({ translationX }) => {
      const newDistance = Math.max(0, -translationX);
      if (newDistance >= TRIGGER_DISTANCE && distance.get() < TRIGGER_DISTANCE) {
        scheduleOnRN(triggerImpactHaptic);
      }
      distance.set(newDistance);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= TRIGGER_DISTANCE) scheduleOnRN(onTrigger);
      distance.set(
        withTiming(0, { duration: durations.control }, (isFinished) => {
          if (isFinished) scheduleOnRN(hideAction);
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => {
    const overshoot = Math.max(0, distance.get() - ACTION_WIDTH);
    return { transform: [{ translateX: overshoot * (1 - OVERSHOOT_RATIO) - distance.get() }] };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {action && (
          <View aria-hidden style={styles.backdrop}>
            <View style={styles.action}>
              <Icon icon={action.icon} color="textOnFill" />
              <Text variant="caption" weight="semibold" color="textOnFill" align="center">
                {action.label}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[action && styles.swipedRow, rowStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  action: { width: ACTION_WIDTH, alignItems: 'center', gap: spacing.xxs },
  // The end of a swipe must not count as a press on the row.
  swipedRow: { backgroundColor: colors.surfaceRaised, pointerEvents: 'box-only' },
}));
