import { createStyles } from '../../../theme/index.js';

/** The styles that header, body and footer cells share. */
export const useCellStyles = createStyles(({ colors, spacing }) => ({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  content: { flex: 1, minWidth: 0 },
  endAligned: { alignItems: 'flex-end' },
  band: { flexDirection: 'row', backgroundColor: colors.muted, borderColor: colors.divider },
  clip: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
}));
