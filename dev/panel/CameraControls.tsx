import { useState, useSyncExternalStore, type ChangeEvent, type ReactElement } from 'react';

import { browserCamera } from '@/dev/browserServices';
import type { CameraInput } from '@/dev/camera/browserCamera';
import { parseFramesCsv } from '@/dev/camera/framesCsv';

import { OptionSelect } from './OptionSelect';

const INPUT_LABELS = { webcam: 'Webcam', synthetic: 'Synthetic fingertip', noFinger: 'No finger' };

type CameraControlsProps = { input: CameraInput; onChange: (input: CameraInput) => void };

export function CameraControls({ input, onChange }: CameraControlsProps): ReactElement {
  const isTorchOn = useSyncExternalStore(browserCamera.onTorchChange, browserCamera.isTorchOn);
  const [fileError, setFileError] = useState<string | null>(null);

  function loadRecording({ target }: ChangeEvent<HTMLInputElement>): void {
    setFileError(null);
    target.files?.[0]
      ?.text()
      .then((text) => onChange({ kind: 'recording', frames: parseFramesCsv(text) }))
      .catch((error: unknown) => setFileError(String(error)));
  }

  return (
    <>
      <OptionSelect<CameraInput['kind']>
        label="Camera input"
        options={
          input.kind === 'recording' ? { ...INPUT_LABELS, recording: 'Recording' } : INPUT_LABELS
        }
        value={input.kind}
        onChange={(kind) => kind !== 'recording' && onChange({ kind })}
      />
      <label>
        Frames CSV
        <input type="file" accept=".csv" onChange={loadRecording} />
      </label>
      {fileError && <p role="alert">{fileError}</p>}
      <p>Torch: {isTorchOn ? 'on' : 'off'}</p>
    </>
  );
}
