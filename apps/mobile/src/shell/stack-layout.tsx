import { Stack } from 'expo-router/stack';

export function StackLayout() {
  // Screens draw their own bar, which wraps at large text sizes. A full-screen back swipe would fight row swipes.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
