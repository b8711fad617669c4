export { BrandKitScreen as default } from '@/components/posts/BrandKitScreen';
