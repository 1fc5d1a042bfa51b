import { RefreshControl } from 'react-native';
import { useBottomInset, useScreenPadding } from '../../../components/shell/screenInsets.js';
import { FormScroll } from '../../../components/ui/index.js';
import { useLayout } from '../../../theme/index.js';
import { usePullToRefresh } from './usePullToRefresh.js';

/** The scrolling pane of a section that is made of cards. A pull refreshes the admin data. */
export function SectionScroll({ footer, children }) {
  const { gap } = useLayout();
  return (
    <FormScroll
      footer={footer}
      bottomInset={useBottomInset()}
      bottomOffset={useScreenPadding().paddingBottom}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      showsVerticalScrollIndicator={false}
      contentStyle={{ gap }}
    >
      {children}
    </FormScroll>
  );
}
