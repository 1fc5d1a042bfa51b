import { Button } from '../../../components/ui/index.js';

export function SsoButton(props) {
  return <Button label="Continue with SSO" icon="domain" variant="secondary" isLarge {...props} />;
}
