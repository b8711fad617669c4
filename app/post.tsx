import { useLocalSearchParams } from 'expo-router';

import { PostEditor } from '@/components/posts/PostEditor';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { parseSource } from '@/core/post-ideas/source';

export default function PostRoute() {
  const source = parseSource(useLocalSearchParams());
  return source ? <PostEditor source={source} /> : <DeadEnd />;
}
