import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../context/ThemeContext';

interface ScreenProps {
  children: ReactNode;
  /** Set on a page without the tab bar, which otherwise covers the bottom inset. */
  hasBottomInset?: boolean;
  testID?: string;
}

/** The root of a page: the background and the safe-area padding. */
export function Screen({ children, hasBottomInset = false, testID }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="main"
      testID={testID}
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}
