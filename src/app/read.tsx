export { ReadScreen as default } from '@/components/modes/ReadScreen';
