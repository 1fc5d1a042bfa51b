const shortLabelLength = 18;
const shortChoiceLength = 14;
const twoColumnMinimumWidth = 360;

const shortFieldGuards = {
  number: () => true,
  checkbox: () => true,
  date: ({ includeTime }) => !includeTime,
  list: ({ multiple, choices }) =>
    !multiple && (choices ?? []).every(({ label }) => label.length <= shortChoiceLength),
};

/** Returns true when the field's label and values fit half of the form's width. */
export function isShortField({ name, type, options }) {
  return name.length <= shortLabelLength && Boolean(shortFieldGuards[type]?.(options));
}

export function canPairFields({ width, fontScale }) {
  return width / fontScale >= twoColumnMinimumWidth;
}
