import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded ? styles.padded : styles.clipped, style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  padded: { padding: spacing.sm },
  clipped: { overflow: 'hidden' },
}));
