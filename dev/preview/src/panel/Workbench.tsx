import "./workbench.css";

import { fontAssets } from "@sassafras/app/src/theme/fonts";
import { useFonts } from "expo-font";
import { clear as clearFiles } from "idb-keyval";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { DeviceFields } from "./DeviceFields";
import { ChoiceField, Section } from "./fields";
import { LocationSection } from "./LocationSection";
import { MailSection } from "./MailSection";
import { usePhone } from "./usePhone";
import { WalkSection } from "./WalkSection";

const SCREEN_SIZES = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
/** The bezel and the page's margin, above and below the screen. */
const VERTICAL_MARGIN = 64;

/** The app in a phone frame, beside the panel that controls the simulated phone. */
export function Workbench(): ReactElement {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [colorScheme, setColorScheme] = useState<"light" | "dark">("light");
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZES>("large");
  const phone = usePhone(frame);
  useFonts(fontAssets);
  const { width, height } = SCREEN_SIZES[screenSize];
  const scale = Math.min(1, useWindowDimensions().height / (height + VERTICAL_MARGIN));

  function openPath(path: string): void {
    const frameLocation = frame?.contentWindow?.location;
    if (frameLocation?.pathname !== path) frameLocation?.assign(path);
  }

  async function eraseData(): Promise<void> {
    if (!window.confirm("Erase the simulated phone's packs, visits and settings?")) return;
    frame?.remove();
    await clearFiles();
    localStorage.clear();
    window.location.assign("/");
  }

  return (
    <main className="workbench" style={{ colorScheme }}>
      <div className={`phone phone-${screenSize}`} style={{ scale }}>
        {/* The iframe's prefers-color-scheme follows the color-scheme that it inherits. */}
        <iframe
          ref={setFrame}
          title="Sassafras"
          src={location.href}
          width={width}
          height={height}
        />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>Sassafras</h1>
          <p>The phone app, with simulated sensors and sample data.</p>
        </header>
        <MailSection />
        {phone && <WalkSection phone={phone} onOpenPath={openPath} />}
        {phone && <LocationSection phone={phone} />}
        <Section title="Phone">
          {phone && <DeviceFields phone={phone} />}
          <ChoiceField
            label="Appearance"
            value={colorScheme}
            options={{ light: "Light", dark: "Dark" }}
            onChange={setColorScheme}
          />
          <ChoiceField
            label="Screen"
            value={screenSize}
            options={{ large: "390 × 844", small: "320 × 568" }}
            onChange={setScreenSize}
          />
          <div className="actions">
            <button onClick={() => frame?.contentWindow?.location.assign("/")}>Restart app</button>
            <button onClick={() => void eraseData()}>Erase data</button>
          </div>
        </Section>
      </aside>
    </main>
  );
}
