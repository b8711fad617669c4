export { PostIdeasScreen as default } from '@/components/posts/PostIdeasScreen';
