import Constants from 'expo-constants';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsSubpage } from '../components/settings/SettingsSubpage';
import { TopicCard } from '../components/settings/TopicCard';
import { Logo } from '../components/ui/logo/Logo';
import { Text } from '../components/ui/text/Text';
import { spacing } from '../styles/tokens';
import { MISSING_VALUE } from '../utils/formatNumber';

const TOPICS = [
  { key: 'advice', icon: Info },
  { key: 'history', icon: ChartCandlestick },
  { key: 'accuracy', icon: Clock },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function AboutPage() {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <SettingsSubpage title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={56} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="caption" color="textMuted">
          {t('about.version', { version: Constants.expoConfig?.version ?? MISSING_VALUE })}
        </Text>
        <Text color="textSecondary" align="center">
          {t('about.tagline')}
        </Text>
      </View>
      {TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`about.${key}Title`)}>
          <Text color="textSecondary">{t(`about.${key}`)}</Text>
        </TopicCard>
      ))}
    </SettingsSubpage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, padding: spacing.md },
});
