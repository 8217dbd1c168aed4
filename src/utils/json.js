export const isRecord = value => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Undefined for anything that is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
