import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';

export function CenteredScreen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
