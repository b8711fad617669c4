/**
 * A value as source code, over many lines so that a small change is a small diff. A function is
 * written as one that returns the same.
 */
export function literal(value: unknown): string {
  if (typeof value === 'function') return `() => (${literal(value())})`;
  if (typeof value === 'string' && value.includes('\n')) {
    return `\`${value.replace(/\\|`|\$\{/g, '\\$&')}\``;
  }
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (!Array.isArray(value)) {
    const fields = Object.entries(value).map(([key, item]) => `"${key}": ${literal(item)}`);
    return `{${fields.join(',\n')}}`;
  }
  if (typeof value[0] === 'number') return JSON.stringify(value).replace(/(?:[^,]*,){10}/g, '$&\n');
  return `[\n${value.map((item) => `${literal(item)},\n`).join('')}]`;
}
