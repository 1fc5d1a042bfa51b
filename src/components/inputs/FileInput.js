import { limits } from '@fieldstone/domain';

import { createStyles } from '../../theme/index.js';
import { AttachMenu } from '../attachments/AttachMenu.js';
import { AttachmentTiles, tileSize } from '../attachments/AttachmentTiles.js';
import { FormField, Icon, Spinner, Touchable } from '../ui/index.js';

const noIds = [];

/** The value holds the ids of attachments and of picked files, which saving the row registers. */
export function FileInput({ field, value, onChange, formFieldProps, hasError, disabled }) {
  const styles = useStyles();
  const attachmentIds = value ?? noIds;
  const remainingCount = limits.attachmentsPerValue - attachmentIds.length;
  const title = `Add to ${field.name}`;
  const setIds = (ids) => onChange(ids.length > 0 ? ids : null, {});
  const removeFile = (attachment) => setIds(attachmentIds.filter((id) => id !== attachment.id));

  const renderAddTile = (openMenu, { isPreparing }) => (
    <Touchable
      accessibilityLabel={title}
      feedback="highlight"
      disabled={isPreparing}
      onPress={openMenu}
      style={[styles.addTile, hasError && styles.invalid]}
    >
      {isPreparing ? <Spinner /> : <Icon name="camera-plus-outline" size="lg" color="accentText" />}
    </Touchable>
  );

  return (
    <FormField {...formFieldProps}>
      <AttachmentTiles attachmentIds={attachmentIds} onRemove={disabled ? undefined : removeFile}>
        {!disabled && remainingCount > 0 && (
          <AttachMenu
            title={title}
            maximumCount={remainingCount}
            onFiles={(files) => setIds([...attachmentIds, ...files.map((file) => file.id)])}
            renderAnchor={renderAddTile}
          />
        )}
      </AttachmentTiles>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  addTile: {
    ...tileSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selectedBorder,
    borderRadius: radii.segment,
  },
  invalid: { borderColor: colors.error },
}));
