import type { MenuEditorSection } from './routes';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens `section` and closes every screen above the staff tabs. */
export function useOpenMenuEditor(): (section: MenuEditorSection) => void {
  const navigation = useAppNavigation();
  return (section) =>
    navigation.navigate('Staff', { screen: 'MenuEditor', params: { section } }, { pop: true });
}
