import { useTheme } from '../../../context/ThemeContext';
import { findMatch } from '../../../utils/coinSearch';
import { Text } from '../../ui/text/Text';

/** The content of a `Text`, with the first match of `query` in the accent colour. */
export function HighlightedText({ text, query }: { text: string; query: string }) {
  const { colors } = useTheme();
  const match = findMatch(text, query);
  if (match === null) return text;

  return (
    <>
      {text.slice(0, match.start)}
      <Text testID="search-match" color="accent" style={{ backgroundColor: colors.accentTint }}>
        {text.slice(match.start, match.end)}
      </Text>
      {text.slice(match.end)}
    </>
  );
}
