import { Pill } from '../../components/ui/index.js';

/** Takes the position of New row for a viewer. */
export function ViewOnlyPill() {
  return <Pill label="View only" icon="lock-outline" />;
}
