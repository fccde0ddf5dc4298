import { useStore } from 'zustand';

import { sampleAddress } from '../browser/camera';
import { type SampleName, SAMPLES } from '../scenes/samples';
import { useBench } from './benchContext';
import { Card, Icon, Problem, Segments, Switch } from './controls';

const NAMES = Object.keys(SAMPLES) as SampleName[];
const NOTES = [0, 10, 20, 50, 100, 200, 500].map(
  (value) => [value, value ? `₹${value}` : 'None'] as const,
);

function CannedNote() {
  const { vision } = useBench();
  const note = useStore(vision, (state) => state.note?.value ?? 0);
  return (
    <Segments
      label="Banknote in view"
      options={NOTES}
      value={note}
      onChange={(value) => vision.setState({ note: value ? { value, confidence: 0.99 } : null })}
    />
  );
}

function hintFor(source: string, canned: boolean): string {
  if (canned) return 'No model runs: each sample has a fixed answer, and other pictures have none.';
  if (source === 'specimen-500') return 'Only the canned vision takes this card for a banknote.';
  return 'The real models look at it, as a 640×480 JPEG sent down the cable.';
}

export function SceneCard() {
  const { camera, options } = useBench();
  const { source, file, webcam, problem } = useStore(camera);
  const canned = useStore(options, (state) => state.cannedVision);

  function showStream(video: HTMLVideoElement | null) {
    if (video) video.srcObject = webcam;
  }

  return (
    <Card
      title="What the glasses see"
      icon="eye-outline"
      aside={<Switch label="Canned vision" store={options} field="cannedVision" />}
    >
      <div className="scenes" role="group" aria-label="Scene">
        {NAMES.map((name) => (
          <label key={name} className="scene" data-chosen={source === name}>
            <input
              className="cover"
              type="radio"
              name="scene"
              checked={source === name}
              onChange={() => camera.showSample(name)}
            />
            <span className="thumb">
              <img src={sampleAddress(name)} alt="" />
            </span>
            {SAMPLES[name].title}
          </label>
        ))}
        <label className="scene" data-chosen={source === 'webcam'}>
          <input
            className="cover"
            type="checkbox"
            checked={source === 'webcam'}
            onChange={() => (webcam ? camera.showSample('english-page') : camera.showWebcam())}
          />
          <span className="thumb slot">
            {webcam ? (
              <video ref={showStream} autoPlay muted aria-hidden />
            ) : (
              <Icon name="videocam-outline" size={24} />
            )}
          </span>
          Webcam
        </label>
        <label className="scene own" data-chosen={source === 'file'}>
          <input
            className="cover"
            type="file"
            accept="image/*"
            value=""
            onChange={({ target }) => target.files?.[0] && camera.showFile(target.files[0])}
          />
          <span className="thumb slot">
            {file ? <img src={file.address} alt={file.name} /> : 'Drop a photo, or choose one'}
          </span>
          Your picture
        </label>
      </div>
      {problem ? <Problem>{problem}</Problem> : <p className="hint">{hintFor(source, canned)}</p>}
      {canned && <CannedNote />}
    </Card>
  );
}
