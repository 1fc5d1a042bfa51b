import { ssoReturnUrl } from '@fieldstone/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../../adapters/AdapterContext.js';
import { ScreenHeader } from '../../../components/shell/ScreenHeader.js';
import { AppText, Button, Card, Icon, Spinner } from '../../../components/ui/index.js';
import { createStyles, useTheme } from '../../../theme/index.js';

/** Stands in for the address bar. A long host loses its start, because its end names the owner. */
function PageHost({ url }) {
  const styles = useStyles();
  const isSecure = url.startsWith('https:');
  return (
    <View style={styles.host}>
      <Icon
        name={isSecure ? 'lock' : 'lock-open-variant-outline'}
        size="xs"
        accessibilityLabel={isSecure ? 'Secure connection' : 'Connection is not secure'}
      />
      <AppText
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.shrink}
      >
        {/^\w+:\/\/(?:[^/?#]*@)?([^/?#]*)/.exec(url)?.[1]}
      </AppText>
    </View>
  );
}

export function ProviderPage({ url, onCode, onError, onOpenBrowser, onClose }) {
  const { SignInWebView } = useAdapters();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.column, padding]}>
        <ScreenHeader
          title="Single sign-on"
          subtitle={<PageHost url={loadedUrl ?? url} />}
          backIcon="close"
          onBack={onClose}
        />
        <Card padding="none" style={styles.card}>
          <SignInWebView
            url={url}
            returnUrl={ssoReturnUrl}
            onReturn={(appUrl) => onCode(/[?&]code=([\w-]*)/.exec(appUrl)?.[1])}
            onLoad={setLoadedUrl}
            onError={onError}
          />
          {!loadedUrl && (
            <View style={[StyleSheet.absoluteFill, styles.loading]}>
              <Spinner />
              <AppText variant="secondary" color="textSecondary">
                Opening your company’s sign-in page
              </AppText>
            </View>
          )}
        </Card>
        <View style={styles.footer}>
          <AppText variant="secondary" color="textSecondary">
            Page not working?
          </AppText>
          <Button
            label="Open in browser"
            icon="open-in-new"
            variant="text"
            onPress={onOpenBrowser}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.readableContent, alignSelf: 'center' },
  host: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  card: { flex: 1 },
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.card,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
  },
}));
