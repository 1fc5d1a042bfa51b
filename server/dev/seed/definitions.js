import { createHash } from 'node:crypto';
import { accentColors } from '@fieldstone/domain';

const [blue, teal, orange, red, purple, slate] = accentColors;
export const colors = { blue, teal, orange, red, purple, slate };

/** Returns the same UUID for the same names, such as ('Site visits', 'Visits', 'Status'). */
export function getSeedId(...names) {
  const hex = createHash('sha256').update(names.join('/')).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns the local calendar day `dayOffset` days from today, as YYYY-MM-DD. */
export function getDay(dayOffset) {
  const today = new Date();
  const time = Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset);
  return new Date(time).toISOString().slice(0, 10);
}

const defineField = (type, name, { required = false, ...options } = {}) => ({
  type,
  name,
  required,
  options,
});

export const defineText = (name, options) => defineField('text', name, options);
export const defineNumber = (name, options) => defineField('number', name, options);
export const defineDate = (name, options) => defineField('date', name, options);
/** Rows name the files of the workspace's messages. */
export const defineFile = (name) => defineField('file', name);
export const defineCheckbox = (name) => defineField('checkbox', name);

/** `colorsByLabel` lists the choices. Rows name a choice by its label. */
export function defineList(name, colorsByLabel, options) {
  const choices = Object.entries(colorsByLabel).map(([label, color]) => ({
    id: getSeedId(name, label),
    label,
    color,
  }));
  return defineField('list', name, { choices, ...options });
}

export const defineStatus = () =>
  defineList('Status', { Open: blue, 'In progress': orange, Blocked: red, Done: teal });
