import { type ReactElement, useState } from 'react';
import { Button } from './controls/inputs';
import { playReceivedStream } from './received-player';

export function Viewer(): ReactElement {
  const [isMuted, setMuted] = useState(true);
  const [hasStream, setHasStream] = useState(false);

  return (
    <section className="viewer" aria-label="What viewers see">
      <div className="pane-heading">
        <h2>What viewers see</h2>
        <Button label="Sound" isLatched={!isMuted} onPress={() => setMuted(!isMuted)} />
      </div>
      <div className="viewer-screen">
        <video
          ref={playReceivedStream}
          autoPlay
          muted={isMuted}
          onPlaying={() => setHasStream(true)}
          onEmptied={() => setHasStream(false)}
        />
        {!hasStream && <p>The local receiver has no stream. Use it, then press Go Live.</p>}
      </div>
    </section>
  );
}
