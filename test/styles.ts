import type { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

/** Lists the styles of the native views that contain an element, innermost first. */
export function listAncestorStyles({ parent }: typeof screen.root): ViewStyle[] {
  if (parent === null) return [];
  const styles = listAncestorStyles(parent);
  return typeof parent.type === 'string'
    ? [{ ...StyleSheet.flatten(parent.props.style) }, ...styles]
    : styles;
}
