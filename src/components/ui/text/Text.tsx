import { Children, createContext, useContext, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import {
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../../../styles/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Uses JetBrains Mono, which has no ₩ and no Hangul. */
  mono?: boolean;
  /** Gives all digits one width, so that a changing figure does not shift. */
  tabular?: boolean;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.4;

const SYSTEM_FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

/** Hangul other than the unit of an amount such as `482만`. */
const HANGUL_WORD_PATTERN = /(^|\D)[가-힣]/;

function containsHangulWord(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && HANGUL_WORD_PATTERN.test(child),
  );
}

type InheritedProps = Pick<TextProps, 'variant' | 'color' | 'weight' | 'mono'>;

const ParentTextContext = createContext<InheritedProps>({});

/** Themed text. A nested `Text` inherits `variant`, `color`, `weight` and `mono` from its parent. */
export function Text(props: TextProps) {
  const { colors } = useTheme();
  const parent = useContext(ParentTextContext);
  const {
    variant = parent.variant ?? 'body',
    color = parent.color ?? 'text',
    weight = parent.weight ?? textVariants[variant].weight,
    mono = parent.mono ?? false,
    tabular = false,
    align,
    style,
    children,
    ...nativeProps
  } = props;
  const { fontSize, lineHeight } = textVariants[variant];
  // The bundled fonts have no Hangul, and their fallback glyphs would have the regular weight.
  const fontStyle: TextStyle =
    weight !== 'regular' && containsHangulWord(children)
      ? { fontFamily: 'System', fontWeight: SYSTEM_FONT_WEIGHTS[weight] }
      : { fontFamily: fontFamilies[mono ? 'mono' : 'sans'][weight], fontWeight: 'normal' };

  return (
    <ParentTextContext value={{ variant, color, weight, mono }}>
      <NativeText
        maxFontSizeMultiplier={fontSize >= 24 ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
        lineBreakStrategyIOS="hangul-word"
        {...nativeProps}
        style={[
          {
            fontSize,
            lineHeight,
            color: colors[color],
            textAlign: align,
          },
          fontStyle,
          tabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
      >
        {children}
      </NativeText>
    </ParentTextContext>
  );
}
