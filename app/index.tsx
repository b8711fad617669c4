import { Redirect } from 'expo-router';

export default function ColdStart() {
  return <Redirect href="/today" />;
}
