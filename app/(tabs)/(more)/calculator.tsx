export { CalculatorScreen as default } from '@/components/tools/dates/CalculatorScreen';
