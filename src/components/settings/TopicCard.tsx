import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Card } from '../ui/card/Card';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  caption?: string;
  children: ReactNode;
}

export function TopicCard({ icon, title, caption, children }: TopicCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon icon={icon} size={16} color="accent" />
        <Text weight="semibold" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted" align="right" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 1 },
});
