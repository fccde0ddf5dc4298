export { EnrolScreen as default } from '@/components/faces/EnrolScreen';
