export { SourcesScreen as default } from '@/components/about/SourcesScreen';
