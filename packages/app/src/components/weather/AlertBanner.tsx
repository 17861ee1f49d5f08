import type { WeatherAlert } from "@sassafras/shared/api";
import { formatAlertText, formatNearbyTime } from "@sassafras/shared/weather/format";
import { type ReactElement, useState } from "react";

import { Banner, ModalSheet, Text } from "../ui";

export function getAlertTone({ severity }: WeatherAlert): "danger" | "warning" {
  return severity === "Extreme" || severity === "Severe" ? "danger" : "warning";
}

export function AlertBanner({ alert, now }: { alert: WeatherAlert; now: Date }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const endLabel = formatNearbyTime(new Date(alert.endsAt), now);
  return (
    <>
      <Banner
        tone={getAlertTone(alert)}
        title={alert.event}
        message={`until ${endLabel}.`}
        action={
          alert.description ? { label: "Details", onPress: () => setIsOpen(true) } : undefined
        }
      />
      <ModalSheet title={alert.event} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="caption" color="textMuted">
          {`Until ${endLabel} · National Weather Service`}
        </Text>
        <Text color="textSecondary" selectable>
          {formatAlertText(alert.description)}
        </Text>
      </ModalSheet>
    </>
  );
}
