import { router } from 'expo-router';

/** Goes back to the list, or replaces the current screen with it if Go Live led here. */
export function returnToList(): void {
  router.dismissTo('/destinations');
}
