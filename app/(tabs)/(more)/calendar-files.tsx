export { CalendarFilesScreen as default } from '@/components/calendar-files/CalendarFilesScreen';
