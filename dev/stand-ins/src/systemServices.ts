import type { Adapters } from "@sassafras/app/src/adapters/types";

import type { DeviceStore, ShareRecord } from "./deviceState";
import type { FileStore } from "./fileStore";

type SystemServices = Pick<
  Adapters,
  "network" | "sharing" | "calendar" | "linking" | "haptics" | "keepAwake"
>;

/** The adapters that only read a device setting or record a request. */
export function createSystemServiceStandIns(device: DeviceStore, files: FileStore): SystemServices {
  function recordShare(share: ShareRecord): void {
    device.setState((state) => ({ shares: [...state.shares, share] }));
  }

  function assertCanOpenUrls(): void {
    if (!device.getState().canOpenUrls) throw new Error("No installed app handles the URL");
  }

  return {
    network: {
      getConnectionType: async () => device.getState().connectionType,
      subscribe: (listener) =>
        device.subscribe((state, previousState) => {
          if (state.connectionType !== previousState.connectionType) listener(state.connectionType);
        }),
    },
    sharing: {
      async sharePhoto(uri, caption) {
        // Rejects for a missing file.
        await files.readUri(uri);
        recordShare({ kind: "photo", uri, caption });
      },
      shareTextFile: async (file) => recordShare({ kind: "textFile", ...file }),
    },
    calendar: {
      async addEntry(entry) {
        const { calendarResult, calendarEntries } = device.getState();
        if (calendarResult === "saved") {
          device.setState({ calendarEntries: [...calendarEntries, entry] });
        }
        return calendarResult;
      },
    },
    linking: {
      async openUrl(url) {
        assertCanOpenUrls();
        device.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
      },
      async openMapsApp(destination) {
        assertCanOpenUrls();
        device.setState((state) => ({
          mapsDestinations: [...state.mapsDestinations, destination],
        }));
      },
      async openSettings() {
        device.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
      },
    },
    haptics: {
      play: (feedback) => device.setState((state) => ({ haptics: [...state.haptics, feedback] })),
    },
    keepAwake: {
      activate: async () => device.setState({ isKeepAwakeActive: true }),
      deactivate: async () => device.setState({ isKeepAwakeActive: false }),
    },
  };
}
