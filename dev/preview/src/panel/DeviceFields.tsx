import { DEFAULT_DEVICE_SETTINGS } from "@sassafras/stand-ins/deviceState";
import type { ReactElement } from "react";

import { CheckboxField, ChoiceField } from "./fields";
import type { Phone } from "./usePhone";

const FULL_DISK_AVAILABLE_BYTES = 100_000;

export function DeviceFields({ phone: { state, controls } }: { phone: Phone }): ReactElement {
  return (
    <>
      <ChoiceField
        label="Network"
        value={state.connectionType}
        options={{ wifi: "Wi-Fi", cellular: "Cellular", none: "Offline" }}
        onChange={(connectionType) => controls.setState({ connectionType })}
      />
      <div className="actions">
        <CheckboxField
          label="Camera and photos allowed"
          value={state.hasCameraPermission}
          onChange={(isAllowed) =>
            controls.setState({
              hasCameraPermission: isAllowed,
              hasPhotoLibraryPermission: isAllowed,
            })
          }
        />
        <CheckboxField
          label="Disk full"
          value={state.availableBytes < DEFAULT_DEVICE_SETTINGS.availableBytes / 2}
          onChange={(isFull) =>
            controls.setState({
              availableBytes: isFull
                ? FULL_DISK_AVAILABLE_BYTES
                : DEFAULT_DEVICE_SETTINGS.availableBytes,
            })
          }
        />
      </div>
    </>
  );
}
