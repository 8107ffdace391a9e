import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../../../styles/tokens';
import { IconButton } from '../icon-button/IconButton';
import { Icon } from '../icon/Icon';

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_QUERY_LENGTH = 40;

export function SearchInput({ value, onChangeText, placeholder, style }: SearchInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon icon={Search} size={16} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={16}
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.sans.regular,
    fontSize: textVariants.body.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
