/**
 * Maps `items` one at a time, and awaits `onProgress(fraction)` after each.
 * A caller on the UI thread returns a promise from it to let the screen update.
 */
export async function mapWithProgress(items, mapItem, onProgress) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    await onProgress?.(results.length / items.length);
  }
  return results;
}
