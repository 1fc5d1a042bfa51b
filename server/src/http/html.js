import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return escapeHtml(value ?? '');
}

/** Template tag that escapes every interpolated value except the results of this tag. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
