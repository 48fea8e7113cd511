import { useLocalSearchParams } from 'expo-router';

/** Returns one URL parameter; the first value if a deep link repeats it. */
export function useRouteParameter(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}
