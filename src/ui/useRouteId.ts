import { useLocalSearchParams } from 'expo-router';

/** The `[id]` of the route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
