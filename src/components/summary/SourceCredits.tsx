import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import type { FigureSource, MarketSummary } from '../../services/api/types';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';

function SourceCredit({ source, isLast }: { source: FigureSource; isLast: boolean }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { name, creditUrl } = source;
  const text = (
    <Text variant="micro" color="textMuted">
      <Text style={creditUrl !== null && styles.linkText}>{name}</Text>
      {!isLast && ','}
    </Text>
  );
  if (creditUrl === null) return text;
  return (
    <Touchable
      role="link"
      aria-label={t('summary.openSource', { name })}
      onPress={() => navigation.navigate('NewsBrowser', { url: creditUrl, title: name })}
      style={styles.link}
    >
      {text}
    </Touchable>
  );
}

interface SourceCreditsProps {
  summary: MarketSummary;
  showsUpdateTime: boolean;
}

export function SourceCredits({ summary, showsUpdateTime }: SourceCreditsProps) {
  const { t } = useTranslation('home');
  const { formatTimestamp } = useFormatters();
  const sources = [summary.fearGreedSource, summary.dominanceSource, summary.krwPerUsdtSource]
    .filter((source) => source !== null)
    .filter(({ name }, index, all) => all.findIndex((other) => other.name === name) === index);

  return (
    <View style={styles.credits}>
      {sources.length > 0 && (
        <Text variant="micro" color="textMuted">
          {t('summary.sources')}
        </Text>
      )}
      {sources.map((source) => (
        <SourceCredit key={source.name} source={source} isLast={source === sources.at(-1)} />
      ))}
      {showsUpdateTime && summary.updatedAt !== null && (
        <Text variant="micro" color="textMuted" style={styles.updateTime}>
          {t('updated', { time: formatTimestamp(summary.updatedAt) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    paddingVertical: 10,
  },
  // The touch target extends into the row's padding.
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  updateTime: { marginLeft: 'auto' },
  linkText: { textDecorationLine: 'underline' },
});
