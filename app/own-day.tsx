export { OwnDayForm as default } from '@/components/holidays/OwnDayForm';
