export { PlannerScreen as default } from '@/components/tools/dates/PlannerScreen';
