import type { LatLng } from "@sassafras/map";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import type { ReactElement } from "react";

import { CheckboxField, ChoiceField, Section, SliderField } from "./fields";
import type { Phone } from "./usePhone";

/** Long enough for the app to render its background state. */
const BACKGROUND_DURATION_MS = 100;

function parsePosition(text: string): LatLng | null {
  const [lat = NaN, lng = NaN] = text.split(",").map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function LocationSection({ phone }: { phone: Phone }): ReactElement {
  const { state, controls, setForeground } = phone;
  const { position } = state;

  /** On a phone, the app is in the background while the user changes these in Settings. */
  function changeInSettings(settings: Partial<DeviceSettings>): void {
    setForeground(false);
    controls.setState(settings);
    setTimeout(() => setForeground(true), BACKGROUND_DURATION_MS);
  }

  return (
    <Section title="Location">
      <label className="field">
        <span>Position</span>
        <input
          placeholder={
            position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : "No signal"
          }
          onKeyDown={({ key, currentTarget }) => {
            if (key !== "Enter") return;
            controls.setState({ position: parsePosition(currentTarget.value) });
            currentTarget.value = "";
          }}
        />
      </label>
      <p>Right-click a map, or type latitude, longitude. Enter nothing for no signal.</p>
      <SliderField
        label="Accuracy"
        unit=" m"
        max={200}
        value={state.accuracyMeters ?? 0}
        onChange={(accuracyMeters) => controls.setState({ accuracyMeters })}
      />
      <SliderField
        label="Heading"
        unit="°"
        max={359}
        value={state.heading?.degrees ?? 0}
        onChange={(degrees) => controls.setState({ heading: { degrees, isReliable: true } })}
      />
      <ChoiceField
        label="Permission"
        value={state.locationPermission}
        options={{ undetermined: "Not asked", granted: "Allowed", denied: "Denied" }}
        onChange={(locationPermission) => changeInSettings({ locationPermission })}
      />
      <div className="actions">
        <CheckboxField
          label="Location services"
          value={state.hasLocationServices}
          onChange={(hasLocationServices) => changeInSettings({ hasLocationServices })}
        />
        <CheckboxField
          label="Approximate only"
          value={state.isLocationApproximate}
          onChange={(isLocationApproximate) => changeInSettings({ isLocationApproximate })}
        />
      </div>
    </Section>
  );
}
