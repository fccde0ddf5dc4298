import './layout.css';
import './cards.css';
import './controls.css';
import './scenes.css';
import './voice.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import type { DragEvent, ReactNode } from 'react';

import type { RunningBench } from '../bench';
import { BenchContext } from './benchContext';
import { CableCard } from './CableCard';
import { CallCard } from './CallCard';
import { EndpointDrawer } from './EndpointDrawer';
import { LinkDrawer } from './LinkDrawer';
import { Masthead } from './Masthead';
import { ObstacleCard } from './ObstacleCard';
import { PermissionsDrawer } from './PermissionsDrawer';
import { PhoneDrawer } from './PhoneDrawer';
import { PhoneFrame } from './PhoneFrame';
import { SceneCard } from './SceneCard';
import { SpeechDrawer } from './SpeechDrawer';
import { Transcript } from './Transcript';
import { WearerCard } from './WearerCard';

export function Workbench({ bench, children }: { bench: RunningBench; children: ReactNode }) {
  useFonts({ Inter_400Regular, Inter_600SemiBold });

  function takeDrop(event: DragEvent) {
    const [file] = event.dataTransfer.files;
    if (!file) return;
    event.preventDefault();
    void bench.camera.showFile(file);
  }

  return (
    <BenchContext value={bench}>
      <div
        className="workbench"
        role="presentation"
        onDragOver={(event) => event.preventDefault()}
        onDrop={takeDrop}
      >
        <PhoneFrame>{children}</PhoneFrame>
        <aside className="panel" aria-label="Glasses panel" lang="en">
          <div className="column">
            <Masthead />
            <CableCard />
          </div>
          <div className="column voice">
            <Transcript />
            <WearerCard />
          </div>
          <div className="column">
            <SceneCard />
            <ObstacleCard />
            <CallCard />
            <LinkDrawer />
            <PhoneDrawer />
            <PermissionsDrawer />
            <SpeechDrawer />
            <EndpointDrawer />
          </div>
        </aside>
      </div>
    </BenchContext>
  );
}
