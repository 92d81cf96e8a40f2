// The icon and tone of each value of the app's enumerations.

export const attendanceSymbols = {
  present: { icon: 'check', tone: 'success' },
  absent: { icon: 'close', tone: 'danger' },
  excused: { icon: 'file-document-outline', tone: 'warning' },
};

export const absenceReportSymbol = { icon: 'calendar-account-outline', tone: 'primary' };

export const noticeSymbols = {
  dining: { icon: 'silverware-fork-knife', tone: 'success' },
  school: { icon: 'bullhorn-outline', tone: 'primary' },
  allergenAlert: { icon: 'alert', tone: 'danger' },
};

export const menuStatusSymbols = {
  published: { icon: 'check', tone: 'success' },
  draft: { icon: 'pencil', tone: 'warning' },
  empty: { icon: 'plus', tone: 'neutral' },
};

export const closureSymbol = { icon: 'minus-circle-outline' };

export const courseIcons = {
  first: 'bowl-mix-outline',
  second: 'silverware-fork-knife',
  dessert: 'food-apple-outline',
  bread: 'baguette',
};

export const allergenIcons = {
  gluten: 'barley',
  crustaceans: 'shrimp',
  egg: 'egg',
  fish: 'fish',
  peanut: 'peanut',
  soy: 'soy-sauce',
  milk: 'cow',
  nuts: 'seed',
  celery: 'leek',
  mustard: 'jar',
  sesame: 'grain',
  sulphites: 'glass-wine',
  lupin: 'flower',
  molluscs: 'snail',
};
