export { ClockScreen as default } from '@/components/tools/clock/ClockScreen';
