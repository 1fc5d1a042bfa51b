import { accentColors, fieldTypes } from '@fieldstone/domain';

import { formatCount } from '../../../components/format/formatCount.js';
import { DateOptions } from './DateOptions.js';
import { createListForm, readListForm } from './listForm.js';
import { ListOptions } from './ListOptions.js';
import { createNumberForm, readNumberForm } from './numberForm.js';
import { NumberOptions } from './NumberOptions.js';
import { TextOptions } from './TextOptions.js';

/**
 * How the designer presents and edits one field type. A form is the state of the type's inputs,
 * which may be invalid. `locale` is the device's locale settings.
 *
 * @typedef {object} TypeDesign
 * @property {string} color
 * @property {string} description
 * @property {React.ComponentType} [OptionsEditor] Receives `{ form, errors, onChange(changes),
 *   field, usage }`. `field` is the saved field; it and its `usage` are absent for a new one.
 * @property {(options: object, locale: object) => object} createForm
 * @property {(form: object, locale: object) => { options: object, errors: object }} readForm
 *   `errors` maps inputs to user text; a falsy entry is no error.
 * @property {(options: object) => (string | false)[]} listTraits Short phrases for the field list.
 */

const [blue, teal, orange, rose, violet, slate] = accentColors;
const readValidForm = (form) => ({ options: form, errors: {} });

/** @type {Record<string, TypeDesign>} */
export const typeDesigns = {
  text: {
    color: blue,
    description: 'Names, addresses and notes.',
    OptionsEditor: TextOptions,
    createForm: ({ multiline }) => ({ multiline: Boolean(multiline) }),
    readForm: readValidForm,
    listTraits: ({ multiline }) => [multiline && 'several lines'],
  },
  number: {
    color: teal,
    description: 'Amounts and readings that can be added up.',
    OptionsEditor: NumberOptions,
    createForm: createNumberForm,
    readForm: readNumberForm,
    listTraits: ({ unit }) => [unit],
  },
  date: {
    color: orange,
    description: 'A day picked from a calendar.',
    OptionsEditor: DateOptions,
    createForm: ({ includeTime }) => ({ includeTime: Boolean(includeTime) }),
    readForm: readValidForm,
    listTraits: ({ includeTime }) => [includeTime && 'with time'],
  },
  list: {
    color: violet,
    description: 'Choices that you set, such as a status.',
    OptionsEditor: ListOptions,
    createForm: createListForm,
    readForm: readListForm,
    listTraits: ({ choices, multiple }) => [
      formatCount(choices?.length ?? 0, 'choice'),
      multiple && 'multiple',
    ],
  },
  checkbox: {
    color: rose,
    description: 'Yes or no.',
    createForm: () => ({}),
    readForm: readValidForm,
    listTraits: () => [],
  },
  file: {
    color: slate,
    description: 'Photos and documents.',
    createForm: () => ({}),
    readForm: readValidForm,
    listTraits: () => [],
  },
};

/** Returns a summary such as "Number · kWh · required". */
export function describeField({ type, options, required }) {
  return [fieldTypes[type].label, ...typeDesigns[type].listTraits(options), required && 'required']
    .filter(Boolean)
    .join(' · ');
}
