export { ThingsScreen as default } from '@/components/modes/ThingsScreen';
