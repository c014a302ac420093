export { Missing as default } from '@/components/app/Missing';
