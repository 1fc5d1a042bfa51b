import { Text } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { splitMatches } from './textSegments.js';

/** Renders `text` inside a parent Text, with each word of `search` marked. */
export function MatchedText({ text, search }) {
  const styles = useStyles();
  if (!search) return text;
  return splitMatches(text, search).map((part, index) =>
    part.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.searchMatch },
}));
