import { failures } from '@fieldstone/domain';
import { enqueueJob } from '../../jobs/queries.js';

const fileMissing = {
  code: failures.notFound.code,
  reason: 'A file is no longer in the workspace',
};

// A row keeps the id of an abandoned upload, and must still be duplicated and restored with it.
const isUsable = (attachment) => attachment?.deletedAt === null || attachment?.isUsedInRow;

/** Returns a failure unless each loaded id is a usable attachment of this workspace. */
export function getAttachmentsFailure(batch, ids) {
  return ids.every((id) => isUsable(batch.attachments.get(id))) ? null : fileMissing;
}

function markDeleted(batch, attachment) {
  batch.attachments.update(attachment, {
    name: '',
    mime: '',
    bytes: 0,
    width: null,
    height: null,
    isUploaded: false,
    hasThumbnail: false,
    deletedAt: batch.now,
  });
}

export function retainForRow(batch, ids) {
  for (const attachment of ids.map((id) => batch.attachments.get(id))) {
    attachment.isUsedInRow = true;
    batch.attachments.markDirty(attachment);
  }
}

export function retainForMessage(batch, ids) {
  for (const attachment of ids.map((id) => batch.attachments.get(id))) {
    attachment.messageCount += 1;
    batch.attachments.markDirty(attachment);
  }
}

/** Deletes those of a deleted message's files that the actor created and that nothing else uses. */
export async function releaseFromMessage(batch, ids) {
  await batch.attachments.load(ids);
  const objectKeys = [];
  for (const attachment of ids.map((id) => batch.attachments.get(id))) {
    attachment.messageCount -= 1;
    batch.attachments.markDirty(attachment);
    const isUsed = attachment.messageCount > 0 || attachment.isUsedInRow;
    if (isUsed || attachment.createdBy !== batch.actor.id) continue;

    objectKeys.push(attachment.objectKey);
    markDeleted(batch, attachment);
  }
  if (objectKeys.length === 0) return;
  await enqueueJob(batch.transaction, 'deleteAttachmentFiles', { objectKeys });
}

function createAttachment(batch, { id, data }) {
  if (batch.attachments.isIdTaken(id)) {
    // The upload creates the record when it arrives first.
    return batch.attachments.get(id)?.createdBy === batch.actor.id ? null : failures.duplicateId;
  }
  batch.attachments.create({
    id,
    width: null,
    height: null,
    ...data,
    isUploaded: false,
    hasThumbnail: false,
    objectKey: `${batch.workspaceId}/${id}`,
    createdAt: batch.now,
    messageCount: 0,
    isUsedInRow: false,
  });
  return null;
}

/** The creator has given up the upload. An upload that completed meanwhile is kept. */
function abandonAttachment(batch, { id }) {
  const attachment = batch.attachments.get(id);
  if (!attachment) return null;
  if (attachment.createdBy !== batch.actor.id) return failures.forbidden;
  if (!attachment.isUploaded && !attachment.deletedAt) markDeleted(batch, attachment);
  return null;
}

function addReferences(references, { id }) {
  references.attachments.add(id);
}

export const attachmentHandlers = {
  'attachment.create': { addReferences, apply: createAttachment },
  'attachment.delete': { addReferences, apply: abandonAttachment },
};
