import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Card } from './controls';

const TYPES = [
  'pole',
  'step_down',
  'step_up',
  'pothole',
  'wall',
  'person',
  'vehicle',
  'unknown_type',
];
const DISTANCES = { Near: 80, Mid: 180, Far: 320 };
/** A slow walk, as the sensor reports it. */
const APPROACH = { fromCm: 400, toCm: 40, stepCm: 20, everyMs: 350 };

export function ObstacleCard() {
  const { glasses, ports } = useBench();
  const open = useStore(glasses, (state) => state.baud !== null);
  const [type, setType] = useState('pole');
  const [walkingAt, setWalkingAt] = useState<number | null>(null);

  useEffect(() => {
    if (walkingAt === null) return;
    glasses.obstacle(type, walkingAt);
    return ports.clock.after(APPROACH.everyMs, () =>
      setWalkingAt(walkingAt > APPROACH.toCm ? walkingAt - APPROACH.stepCm : null),
    );
  }, [glasses, ports, type, walkingAt]);

  return (
    <Card
      title="Obstacle ahead"
      icon="warning-outline"
      aside={
        <span className="hint">{open ? walkingAt && `${walkingAt} cm` : 'Needs the cable'}</span>
      }
    >
      <fieldset className="actions" disabled={!open}>
        <select aria-label="Obstacle type" value={type} onChange={(e) => setType(e.target.value)}>
          {TYPES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        {Object.entries(DISTANCES).map(([band, cm]) => (
          <button key={band} title={`${cm} cm`} onClick={() => glasses.obstacle(type, cm)}>
            {band}
          </button>
        ))}
        <button onClick={() => setWalkingAt(walkingAt ? null : APPROACH.fromCm)}>
          {walkingAt ? 'Stand still' : 'Walk up to it'}
        </button>
      </fieldset>
    </Card>
  );
}
