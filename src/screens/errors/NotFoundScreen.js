import { router } from 'expo-router';
import { Screen } from '../../components/shell/Screen.js';
import { useHomePath } from '../../components/shell/useHomePath.js';
import { EmptyState } from '../../components/ui/index.js';

export function NotFoundScreen() {
  const homePath = useHomePath();
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title="This link doesn’t lead anywhere"
        message="It may be incomplete, or made for a newer version of Fieldstone."
        action={{ label: 'Open Fieldstone', onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}
