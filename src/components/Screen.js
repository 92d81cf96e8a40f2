import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useColors } from '../contexts/PreferencesContext';

export default function Screen({ children }) {
  const colors = useColors();
  // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
