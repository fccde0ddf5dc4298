import { ReaderPage } from '@/components/modes/ReaderPage';

export default function ReadRoute() {
  return <ReaderPage screen="read" />;
}
