import type { ReactElement } from "react";

/** The status bar and the home indicator, which show whether content stays clear of them. */
export function SystemBars(): ReactElement {
  return (
    <>
      <div className="status-bar" aria-hidden>
        <svg width="40" height="16">
          <text x="2" y="13.5">
            9:41
          </text>
        </svg>
        <svg width="26" height="12">
          <rect x="0.5" y="0.5" width="22" height="11" rx="3" fill="none" stroke="white" />
          <rect x="2" y="2" width="19" height="8" rx="1.8" />
          <rect x="24" y="4" width="1.5" height="4" rx="0.7" />
        </svg>
      </div>
      <div className="home-indicator" />
    </>
  );
}
