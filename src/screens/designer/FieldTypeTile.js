import { IconTile } from '../../components/ui/index.js';
import { getFieldTypeIcon } from '../../components/values/fieldTypeIcons.js';
import { typeDesigns } from './options/index.js';

export function FieldTypeTile({ type, size = 36 }) {
  return <IconTile icon={getFieldTypeIcon(type)} color={typeDesigns[type].color} size={size} />;
}
