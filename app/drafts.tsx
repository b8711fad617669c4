export { DraftsScreen as default } from '@/components/posts/DraftsScreen';
