import { AppText, Banner, Button } from '../../components/ui/index.js';

function describeInvalidFields(fields) {
  const subject = fields.length === 1 ? `“${fields[0].name}”` : `${fields.length} fields`;
  return `Check ${subject} to save`;
}

export function SaveBar({ label, invalidFields, errorMessage, isSaving, onSave }) {
  return (
    <>
      {errorMessage ? (
        <Banner tone="error" title="Not saved. Your input is still here." message={errorMessage} />
      ) : null}
      {invalidFields.length > 0 && (
        <AppText variant="label" color="error" align="center" numberOfLines={2} aria-live="polite">
          {describeInvalidFields(invalidFields)}
        </AppText>
      )}
      <Button label={label} isLarge loading={isSaving} onPress={() => onSave()} />
    </>
  );
}
