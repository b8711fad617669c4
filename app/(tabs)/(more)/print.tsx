export { PrintScreen as default } from '@/components/calendar-files/PrintScreen';
