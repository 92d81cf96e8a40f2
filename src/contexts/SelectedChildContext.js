import { createContext, use, useMemo, useState } from 'react';

import { useProfile } from './ProfileContext';

// Staff have no provider, so screens that they share with parents get no child.
const SelectedChildContext = createContext({ child: undefined });

export function SelectedChildProvider({ children }) {
  const { students } = useProfile();
  const [selectedId, selectChildId] = useState(null);
  const child = students.find(({ id }) => id === selectedId) ?? students[0];
  const value = useMemo(() => ({ child, selectChildId }), [child]);
  return <SelectedChildContext value={value}>{children}</SelectedChildContext>;
}

export function useSelectedChild() {
  return use(SelectedChildContext);
}
