export { FacesScreen as default } from '@/components/faces/FacesScreen';
