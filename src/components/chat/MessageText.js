import { useMemo } from 'react';
import { Linking, Text } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, useToast } from '../ui/index.js';
import { MatchedText } from './MatchedText.js';
import { listTextSegments } from './textSegments.js';

/**
 * A message's `body` with highlighted mentions and tappable links. `getName` comes from `usePeople`.
 * The words of `search` are marked, and `children` follow the text on its last line.
 */
export function MessageText({ body, getName, search, children, ...textProps }) {
  const styles = useStyles();
  const showToast = useToast();
  const segments = useMemo(() => listTextSegments(body, getName), [body, getName]);

  function openLink(href) {
    Linking.openURL(href).catch(() => {
      showToast('No app on this device can open this link', { tone: 'error' });
    });
  }

  function renderSegment({ text, href, userId }, index) {
    const content = <MatchedText key={index} text={text} search={search} />;
    if (href) {
      return (
        <Text key={index} role="link" style={styles.link} onPress={() => openLink(href)}>
          {content}
        </Text>
      );
    }
    if (!userId) return content;
    return (
      <Text key={index} testID="mention" style={styles.mention}>
        {content}
      </Text>
    );
  }

  return (
    <AppText {...textProps}>
      {segments.map(renderSegment)}
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  mention: { color: colors.accentText, fontWeight: typography.bodyStrong.fontWeight },
}));
