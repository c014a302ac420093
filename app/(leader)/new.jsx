export { default } from './course/[id]/edit';
