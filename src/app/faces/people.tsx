export { PeopleScreen as default } from '@/components/faces/PeopleScreen';
