import { StyleSheet } from 'react-native';

import Stack from './Stack';

export default function Row({ align = 'center', justify, wrap, style, ...props }) {
  return (
    <Stack
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
