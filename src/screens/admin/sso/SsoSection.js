import { Card } from '../../../components/ui/index.js';
import { useSsoSettings } from '../../../data/sso/ssoSettingsHooks.js';
import { CopyField } from '../parts/CopyField.js';
import { QueryState } from '../parts/QueryState.js';
import { SectionScroll } from '../parts/SectionScroll.js';
import { StaleBanner } from '../parts/StaleBanner.js';
import { DomainCard } from './DomainCard.js';
import { ProviderCard } from './ProviderCard.js';
import { RequirementCard } from './RequirementCard.js';

export function SsoSection() {
  const query = useSsoSettings();
  const { isOffline } = query;
  return (
    <QueryState query={query} noun="settings">
      {(settings) => (
        <SectionScroll>
          <StaleBanner query={query} />
          <ProviderCard settings={settings} disabled={isOffline} />
          {settings.provider && <RequirementCard settings={settings} disabled={isOffline} />}
          <Card>
            <CopyField
              label="Redirect address"
              value={settings.redirectUri}
              hint="Add this to the Fieldstone application at your identity provider."
            />
          </Card>
          <DomainCard settings={settings} disabled={isOffline} />
        </SectionScroll>
      )}
    </QueryState>
  );
}
