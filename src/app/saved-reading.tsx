export { SavedReadingScreen as default } from '@/components/history/SavedReadingScreen';
