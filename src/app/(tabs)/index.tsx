export { ModesScreen as default } from '@/components/modes/ModesScreen';
