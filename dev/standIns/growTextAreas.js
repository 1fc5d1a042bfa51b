/** A multiline TextInput grows with its text on a phone. This makes the preview's do the same. */
export function growTextAreas() {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
