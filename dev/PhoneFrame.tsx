import type { CSSProperties } from 'react';

/** Loads the page again in a frame, where the app measures a phone-sized window. */
export function PhoneFrame() {
  return (
    <div style={PAGE_STYLE}>
      <iframe title="Hiyori" src={window.location.href} style={FRAME_STYLE} />
    </div>
  );
}

const PAGE_STYLE: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center', background: '#0E0E0E' };
const FRAME_STYLE: CSSProperties = { width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 24 };
