import { useLive } from '../context';
import { ReaderPage } from '../modes/ReaderPage';
import { Words } from '../primitives/Words';

export function SavedReadingScreen() {
  const { lines, index } = useLive('reading');
  return (
    <ReaderPage screen="savedReading">
      {lines.map(({ text }, line) => (
        <Words key={line} ink={line === index ? 'accent' : 'quiet'}>
          {text}
        </Words>
      ))}
    </ReaderPage>
  );
}
