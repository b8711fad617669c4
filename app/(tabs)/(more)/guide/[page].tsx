export { GuidePageScreen as default } from '@/components/guide/GuidePageScreen';
