export { OwnDaysScreen as default } from '@/components/holidays/OwnDaysScreen';
