import { useBench } from './benchContext';
import { Choice, Drawer, Switch } from './controls';

const WIDTHS = [
  [320, '320'],
  [390, '390'],
] as const;

export function PhoneDrawer() {
  const { background, options, phone, storage, watches } = useBench();
  return (
    <Drawer title="Phone" icon="phone-portrait-outline" about="Network, screen reader, lock, size">
      <Switch label="Online" store={watches} field="online" />
      <Switch label="Screen reader" store={watches} field="screenReader" />
      <Switch label="Screen unlocked" store={watches} field="focus" />
      <Choice label="Screen width" store={options} field="phoneWidth" options={WIDTHS} />
      <Switch label="Double font size" store={watches} field="largeText" />
      <Switch label="Storage is full" store={storage} field="failing" />
      <Switch label="Refuses to dial directly" store={phone} field="refusesDialling" />
      <Switch label="Ignores answer and hang up" store={phone} field="ignoresControl" />
      <Switch label="Refuses the background service" store={background} field="refuses" />
    </Drawer>
  );
}
