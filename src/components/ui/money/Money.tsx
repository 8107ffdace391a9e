import { useLanguage } from '../../../i18n/i18n';
import { textVariants } from '../../../styles/tokens';
import {
  formatCompact,
  formatPrice,
  MISSING_VALUE,
  type NumericValue,
} from '../../../utils/formatNumber';
import { Text, type TextProps } from '../text/Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  value: NumericValue;
  /** The number of decimals; by default, all that `value` has. */
  precision?: number;
  /** Abbreviates the amount: K/M/B/T, or 만/억/조. */
  compact?: boolean;
  sign?: '$' | '₩';
}

const SIGN_SCALE = 0.85;

export function Money({
  value,
  precision,
  compact = false,
  sign = '$',
  variant = 'body',
  weight = 'semibold',
  ...textProps
}: MoneyProps) {
  const language = useLanguage();
  const amount = compact ? formatCompact(value, language) : formatPrice(value, precision);
  // In its own `Text`, a Korean unit gets the system font and with it the weight of the digits.
  const [digits, koreanUnit] = amount.split(/(?=[가-힣])/);

  return (
    <Text variant={variant} weight={weight} tabular {...textProps}>
      {amount !== MISSING_VALUE && (
        <Text
          color="accent"
          mono={false}
          style={{ fontSize: textVariants[variant].fontSize * SIGN_SCALE }}
        >
          {sign}
        </Text>
      )}
      {digits}
      {koreanUnit !== undefined && <Text>{koreanUnit}</Text>}
    </Text>
  );
}
