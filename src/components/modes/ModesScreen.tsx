import { Page } from '../primitives/Page';
import { ModeCard } from './ModeCard';
import { StatusLine } from './StatusLine';

export function ModesScreen() {
  return (
    <Page screen="modes">
      <StatusLine />
      <ModeCard mode="things" />
      <ModeCard mode="read" />
      <ModeCard mode="faces" />
      <ModeCard mode="walk" />
    </Page>
  );
}
