import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii } from '../../../styles/tokens';
import { stripMultiplier } from '../../../utils/symbols';
import { Text } from '../text/Text';
import { coinIcons } from './coinIcons';

interface CoinIconProps {
  /** The base asset, with or without a contract multiplier: `BTC`, `1000PEPE`. */
  base: string;
  size?: number;
}

/** A coin's round logo, or a monogram for a coin without a bundled logo. */
export const CoinIcon = memo(function CoinIcon({ base, size = 32 }: CoinIconProps) {
  const styles = useStyles();
  const instanceId = useId();
  const coin = stripMultiplier(base);
  // Element ids have the form `BTC__a` and must be unique in a document that shows a coin twice.
  const xml = coinIcons[coin]?.replace(/__/g, instanceId).replace(' class="web3icons"', '');

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {xml === undefined ? (
        <Text
          weight="bold"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {coin.slice(0, 2)}
        </Text>
      ) : (
        <SvgXml xml={xml} width={size} height={size} />
      )}
      <View style={styles.outline} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceOverlay,
  },
  // Separates a black or white logo from the page.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: `${colors.text}1F`,
    borderRadius: radii.pill,
  },
}));
