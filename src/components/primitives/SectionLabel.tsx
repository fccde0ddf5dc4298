import { useLive } from '../context';
import { Words } from './Words';

export function SectionLabel({ children, heading }: { children: string; heading?: boolean }) {
  // Spacing would break the joined letters of Indian scripts.
  const spaced = useLive('language').chosen === 'en';
  return (
    <Words
      role={heading ? 'heading' : undefined}
      size="small"
      face="bold"
      ink="quiet"
      style={spaced && { letterSpacing: 1.5, textTransform: 'uppercase' }}
    >
      {children}
    </Words>
  );
}
