import { LinearGradient } from 'expo-linear-gradient';
import Pin from 'lucide-react-native/icons/pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { toggleFavouriteInterval, useChartPreferences } from '../../../hooks/useChartPreferences';
import type { Interval } from '../../../services/api/types';
import { INTERVALS } from '../../../services/charts/intervals';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { triggerImpactHaptic } from '../../../utils/haptics';
import { IconButton } from '../../ui/icon-button/IconButton';
import { Text } from '../../ui/text/Text';
import { showToast } from '../../ui/toast/toastStore';
import { Touchable } from '../../ui/touchable/Touchable';

interface TimeframeStripProps {
  value: Interval;
  onChange: (interval: Interval) => void;
}

interface TimeframeButtonProps {
  interval: Interval;
  isSelected: boolean;
  isPinned: boolean;
  onPress: () => void;
  onTogglePin: () => void;
}

function TimeframeButton({
  interval,
  isSelected,
  isPinned,
  onPress,
  onTogglePin,
}: TimeframeButtonProps) {
  const { t } = useTranslation('chart');
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={t(`intervalNames.${interval}`)}
      aria-checked={isSelected}
      accessibilityActions={[
        { name: 'togglePin', label: t(isPinned ? 'timeframes.unpin' : 'timeframes.pin') },
      ]}
      onAccessibilityAction={onTogglePin}
      onPress={onPress}
      onLongPress={onTogglePin}
      style={styles.target}
    >
      <View style={[styles.button, isSelected && styles.selected]}>
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'text' : isPinned ? 'textSecondary' : 'textMuted'}
          selectable={false}
        >
          {t(`intervals.${interval}`)}
        </Text>
      </View>
    </Touchable>
  );
}

/** The ten timeframes, pinned ones first. A long press pins or unpins one. */
export function TimeframeStrip({ value, onChange }: TimeframeStripProps) {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollView = useRef<ScrollView>(null);
  const hasLayout = useRef(false);
  const favourites = useChartPreferences(({ favouriteIntervals }) => favouriteIntervals);
  const pinned = INTERVALS.filter((interval) => favourites.includes(interval));
  const others = INTERVALS.filter((interval) => !favourites.includes(interval));

  function togglePin(interval: Interval): void {
    triggerImpactHaptic();
    toggleFavouriteInterval(interval);
    if (!favourites.includes(interval)) scrollView.current?.scrollTo({ x: 0 });
  }

  function renderButton(interval: Interval) {
    return (
      <TimeframeButton
        key={interval}
        interval={interval}
        isSelected={interval === value}
        isPinned={favourites.includes(interval)}
        onPress={() => onChange(interval)}
        onTogglePin={() => togglePin(interval)}
      />
    );
  }

  function revealInitialSelection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isFirstLayout = !hasLayout.current;
    hasLayout.current = true;
    if (!isFirstLayout || !others.includes(value)) return;
    const selectionEnd = layout.x + (layout.width * (others.indexOf(value) + 1)) / others.length;
    const overflow = selectionEnd + spacing.xxl - windowWidth;
    if (overflow > 0) scrollView.current?.scrollTo({ x: overflow, animated: false });
  }

  function showPinHelp(): void {
    showToast({
      tone: 'info',
      title: t('timeframes.helpTitle'),
      message: t('timeframes.helpMessage'),
    });
  }

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.row}>
          {pinned.length > 0 && <View style={styles.pinnedTrack} />}
          <IconButton
            icon={Pin}
            size={14}
            color={pinned.length > 0 ? 'accent' : 'textMuted'}
            filled={pinned.length > 0}
            label={t('timeframes.help')}
            onPress={showPinHelp}
            style={styles.pinButton}
          />
          {pinned.length > 0 && (
            <View role="radiogroup" aria-label={t('timeframes.pinned')} style={styles.pinned}>
              {pinned.map(renderButton)}
            </View>
          )}
        </View>
        {others.length > 0 && (
          <View
            role="radiogroup"
            aria-label={t('timeframes.others')}
            onLayout={revealInitialSelection}
            style={styles.row}
          >
            {others.map(renderButton)}
          </View>
        )}
      </ScrollView>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  pinButton: { marginLeft: -spacing.xxs, marginRight: -spacing.xs },
  pinned: { flexDirection: 'row', paddingRight: spacing.xxs },
  pinnedTrack: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.surfaceOverlay },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: spacing.lg,
    pointerEvents: 'none',
  },
}));
