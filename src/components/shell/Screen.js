import { View } from 'react-native';
import { createStyles, useLayout } from '../../theme/index.js';
import { FormScroll } from '../ui/index.js';
import { ScreenHeader } from './ScreenHeader.js';
import { useBottomInset, useScreenPadding } from './screenInsets.js';

/**
 * The page of every screen: safe areas, gutters and a header. With `scroll` or a pinned `footer`,
 * the children scroll clear of the keyboard and the bars. Otherwise they fill the page, and their
 * own list takes `useBottomInset()`. `maxWidth` centres narrow content on wide pages.
 */
export function Screen({
  belowHeader,
  footer,
  scroll = Boolean(footer),
  maxWidth,
  refreshControl,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { gap } = useLayout();
  const padding = useScreenPadding();
  const bottomInset = useBottomInset();
  const column = [styles.column, { maxWidth }];

  return (
    <View style={[styles.page, padding]}>
      <ScreenHeader {...headerProps} />
      {belowHeader && <View style={{ gap, marginBottom: gap }}>{belowHeader}</View>}
      {scroll ? (
        <FormScroll
          footer={footer}
          bottomInset={bottomInset}
          bottomOffset={padding.paddingBottom}
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          contentStyle={[column, { gap }]}
          footerStyle={column}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[column, styles.fill, { gap }]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
}));
