import { useNavigation } from "@react-navigation/native";

/**
 * Query options that follow the server only while the screen is in front. The focus is asked for
 * when needed: as state, it would draw both screens again at every move between them.
 */
export function useWhileInFront({ enabled = true, ...options } = {}) {
  const navigation = useNavigation();
  return { ...options, enabled: enabled && (() => navigation.isFocused()) };
}
