import { router } from 'expo-router';

/** A screen opened by a link or a notification has nothing behind it, and leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
