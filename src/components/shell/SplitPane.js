import { useIsFocused } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, useAnimatedTarget, useLayout, useTheme } from '../../theme/index.js';
import { useBackHandler } from '../ui/index.js';

function DetailPane({ style, children }) {
  const progress = useAnimatedTarget(1, { initialValue: 0 });
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * 16 }],
  }));
  return <Animated.View style={[style, enterStyle]}>{children}</Animated.View>;
}

/**
 * Shows `detail`, when there is one, beside `list` on wide widths, as a panel over it on medium
 * widths, and in its place on compact widths. Both stay mounted when the width class changes.
 * With `listWidth`, the list is the fixed column and the detail takes the rest.
 */
export function SplitPane({ list, detail, onCloseDetail, detailWidth, listWidth }) {
  const { sizes } = useTheme();
  const styles = useStyles();
  const { widthClass, isWide, isMedium, gap, fontScale } = useLayout();
  const hasDetail = Boolean(detail);
  const isListCovered = hasDetail && !isWide;
  const isScreenFocused = useIsFocused();
  useBackHandler(isScreenFocused && hasDetail && Boolean(onCloseDetail), () => onCloseDetail());

  const paneWidth = (detailWidth ?? sizes.detailPane) * fontScale;
  const detailStyles = {
    wide: listWidth ? styles.fill : { width: paneWidth },
    medium: [styles.panel, { width: Math.max(paneWidth, sizes.form) }],
    compact: [StyleSheet.absoluteFill, styles.page],
  };

  return (
    <View style={[styles.panes, { gap }]}>
      <View
        aria-hidden={isListCovered}
        style={isWide && hasDetail && listWidth ? { width: listWidth * fontScale } : styles.fill}
      >
        {list}
      </View>
      {hasDetail && isMedium && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => onCloseDetail?.()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      )}
      {hasDetail && <DetailPane style={detailStyles[widthClass]}>{detail}</DetailPane>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  page: { backgroundColor: colors.page },
  scrim: { backgroundColor: colors.page, opacity: 0.6 },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
