import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { NewsItem } from '../../services/api/types';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { triggerSelectionHaptic } from '../../utils/haptics';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';
import { formatAge } from './formatAge';
import { SwipeAction } from './SwipeAction';

interface NewsRowProps {
  item: NewsItem;
  isSaved: boolean;
  now: number;
  onToggleSaved: (item: NewsItem) => void;
}

export const NewsRow = memo(function NewsRow({ item, isSaved, now, onToggleSaved }: NewsRowProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { title, summary, source, url } = item;
  const age = formatAge(item.publishedAt, now, language, t);

  function handleSavePress(): void {
    triggerSelectionHaptic();
    onToggleSaved(item);
  }

  return (
    <SwipeAction
      testID={`news-swipe-${item.id}`}
      icon={isSaved ? FolderMinus : FolderPlus}
      label={t(isSaved ? 'news.remove' : 'news.save')}
      onTrigger={() => onToggleSaved(item)}
    >
      <Touchable
        role="link"
        testID="news-row"
        feedback="highlight"
        aria-label={[title, source, age, summary].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('NewsBrowser', { url, title })}
        style={styles.row}
      >
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.byline}>
          <Text weight="medium" color="textSecondary">
            {source}
          </Text>
          {` · ${age}`}
        </Text>
        <Text variant="subheading" numberOfLines={3} testID="news-title">
          {title}
        </Text>
        {summary !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={t(isSaved ? 'news.removeItem' : 'news.saveItem', { title })}
        onPress={handleSavePress}
        style={styles.saveButton}
      >
        <Icon
          icon={isSaved ? FolderCheck : FolderPlus}
          size={15}
          color={isSaved ? 'accent' : 'textMuted'}
        />
        {isSaved && (
          <Text variant="micro" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
            {t('news.saved')}
          </Text>
        )}
      </Touchable>
    </SwipeAction>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 14 },
  byline: { marginRight: 64 },
  saveButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
});
