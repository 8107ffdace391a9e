import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

  return (
    <ParentTextContext value={{ variant, color, weight, mono }}>
      <NativeText
        maxFontSizeMultiplier={fontSize >= 24 ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
        {...nativeProps}
        style={[
          {
            fontSize,
            lineHeight,
            color: colors[color],
            fontFamily: fontFamilies[mono ? 'mono' : 'sans'][weight],
            textAlign: align,
          },
          tabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
      >
        {children}
      </NativeText>
    </ParentTextContext>
  );
}
