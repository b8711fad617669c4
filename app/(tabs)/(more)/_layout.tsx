import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'more' };

export default function MoreLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
