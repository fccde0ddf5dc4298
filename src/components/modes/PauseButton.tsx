import { useLive, useMyna } from '../context';
import { Button } from '../primitives/Button';

export function PauseButton() {
  const { actions } = useMyna();
  const { paused } = useLive('mode');
  return <Button action={paused ? actions.resumeLooking : actions.pauseLooking} look="filled" />;
}
