// A file name holds 255 bytes: two names of this length at up to 4 bytes a character, a label and two dates.
const MAX_PART_LENGTH = 26;

// The characters that Android, iOS or Windows forbids in a file name, or that have a meaning in a file URI.
const SEPARATOR_PATTERN = /[\u0000-\u001f\s"#%*./:<>?[\\\]^`{|}]+/;

function formatPart(text) {
  const words = text.split(SEPARATOR_PATTERN).filter(Boolean);
  return [...words.join('-')].slice(0, MAX_PART_LENGTH).join('');
}

/** Joins `parts`, which may be any text, into a name such as "Riverbend-Farm_events_2026-07-01.csv". */
export function buildFileName(parts, extension) {
  return `${parts.map(formatPart).filter(Boolean).join('_')}.${extension}`;
}
