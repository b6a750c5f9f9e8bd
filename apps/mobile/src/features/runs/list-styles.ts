import { StyleSheet } from 'react-native';

/** For a virtualized list that fills a screen or a sheet. */
export const listStyles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: 16, paddingBottom: 8 },
});
