import type { CSSProperties, ReactElement } from "react";

function createMaskStyle(width: number, height: number, shapes: string): CSSProperties {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return { width, height, maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}

const TIME_STYLE = createMaskStyle(
  40,
  16,
  '<text x="2" y="13.5" style="font: 600 15px Helvetica, Arial, sans-serif">9:41</text>',
);
const BATTERY_STYLE = createMaskStyle(
  26,
  12,
  '<rect width="23" height="12" rx="3.5"/><rect x="24" y="4" width="1.5" height="4" rx="0.7"/>',
);

/** The status bar and the home indicator, which show whether content stays clear of them. */
export function SystemBars(): ReactElement {
  return (
    <>
      <div className="status-bar">
        <div style={TIME_STYLE} />
        <div style={BATTERY_STYLE} />
      </div>
      <div className="home-indicator" />
    </>
  );
}
