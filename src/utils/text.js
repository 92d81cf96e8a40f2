export function countCodePoints(text) {
  return Array.from(text).length;
}

export function getFirstName(fullName) {
  return fullName.trim().split(/\s+/)[0];
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns true if `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

const nameCollator = new Intl.Collator('es', { numeric: true });

export function sortByName(items) {
  return [...items].sort((left, right) => nameCollator.compare(left.name, right.name));
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
