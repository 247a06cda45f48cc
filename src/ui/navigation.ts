import { router, type Href } from 'expo-router';

/** Goes back, or to `home` when the screen was opened by its address. */
export function goBack(home: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}
