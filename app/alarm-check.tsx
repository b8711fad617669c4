export { AlarmCheckScreen as default } from '@/components/alarms/AlarmCheckScreen';
