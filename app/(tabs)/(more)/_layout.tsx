import { PlainStack } from '@/components/shell/PlainStack';

export const unstable_settings = { anchor: 'more' };

export default function MoreLayout() {
  return <PlainStack />;
}
