import { formatChange, getDirection } from '../../../utils/formatNumber';
import { Text, type TextProps } from '../text/Text';

interface ChangeProps extends Omit<TextProps, 'children'> {
  /** A signed percentage: 0.32 shows as `↑ 0.32%`. */
  percent: number | null | undefined;
}

export function Change({ percent, ...textProps }: ChangeProps) {
  const direction = getDirection(percent);

  return (
    <Text
      variant="caption"
      weight="medium"
      color={direction === 'flat' ? 'textMuted' : direction}
      tabular
      {...textProps}
    >
      {formatChange(percent)}
    </Text>
  );
}
