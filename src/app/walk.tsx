export { WalkScreen as default } from '@/components/modes/WalkScreen';
