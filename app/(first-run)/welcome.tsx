export { FirstRun as default } from '@/components/first-run/FirstRun';
