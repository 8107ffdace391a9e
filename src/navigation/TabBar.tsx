import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/ui/icon/Icon';
import { Text } from '../components/ui/text/Text';
import { Touchable } from '../components/ui/touchable/Touchable';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/tokens';
import type { TabName } from './routes';

const TABS = {
  HomeTab: { icon: House, labelKey: 'tabs.home' },
  MarketsTab: { icon: ChartCandlestick, labelKey: 'tabs.markets' },
  WhalesTab: { icon: Waves, labelKey: 'tabs.whales' },
  AlertsTab: { icon: Bell, labelKey: 'tabs.alerts' },
  SettingsTab: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

const MAX_BADGE_COUNT = 99;
const MAX_FONT_SCALE = 1.3;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(TABS[name].labelKey);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('tabWithUnread', { label, unreadCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={TABS[name].icon} size={22} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" weight="bold" color="textOnFill" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            isSelected={index === state.index}
            unreadCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
            onPress={() => {
              // On the selected tab, `tabPress` pops its stack or scrolls its page to the top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: -3,
    left: 28,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
