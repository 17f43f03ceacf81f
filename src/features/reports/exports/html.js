function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return value.markup ?? escapeHtml(String(value));
}

/** A template tag that returns `{ markup }`. It escapes every interpolated value except its own results. */
export function html(strings, ...values) {
  return { markup: strings.map((string, index) => string + renderValue(values[index])).join('') };
}
