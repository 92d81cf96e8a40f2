export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the entries of `values` that differ from `initialValues`. */
export function getChangedValues(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/** Returns the items of every page of an infinite query's `data`. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function findByDate(items, date) {
  return items.find((item) => item.date === date);
}
