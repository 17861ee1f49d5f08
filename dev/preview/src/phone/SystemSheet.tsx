import type { DeviceState, DeviceStore } from "@sassafras/stand-ins/deviceState";
import { type ReactElement, useEffect, useState } from "react";

const DATE_TIME_FORMAT = new Intl.DateTimeFormat("en-US", {
  dateStyle: "medium",
  timeStyle: "short",
});

interface SheetContent {
  title: string;
  lines: string[];
  imageUri?: string;
}

function getAddedItem<Item>(items: Item[], previousItems: Item[]): Item | undefined {
  return items === previousItems ? undefined : items.at(-1);
}

function getSheetContent(state: DeviceState, previous: DeviceState): SheetContent | null {
  const share = getAddedItem(state.shares, previous.shares);
  if (share?.kind === "photo") {
    return { title: "Share sheet", lines: [share.caption], imageUri: share.uri };
  }
  if (share) return { title: "Share sheet", lines: [share.name, share.mimeType] };

  const destination = getAddedItem(state.mapsDestinations, previous.mapsDestinations);
  if (destination) {
    const coordinates = `${destination.lat.toFixed(5)}, ${destination.lng.toFixed(5)}`;
    return { title: "Maps app", lines: [destination.label, coordinates] };
  }

  const entry = getAddedItem(state.calendarEntries, previous.calendarEntries);
  if (entry) {
    const time = DATE_TIME_FORMAT.formatRange(entry.startsAt, entry.endsAt);
    return { title: "Calendar app", lines: [entry.title, time, entry.location] };
  }

  const url = getAddedItem(state.openedUrls, previous.openedUrls);
  if (url) return { title: "Another app", lines: [url] };

  if (state.settingsOpenCount !== previous.settingsOpenCount) {
    return { title: "Settings app", lines: ["Change permissions in the preview's panel."] };
  }
  return null;
}

/** Shows what the app handed to the system: a share, a destination, a calendar entry or a URL. */
export function SystemSheet({ device }: { device: DeviceStore }): ReactElement | null {
  const [content, setContent] = useState<SheetContent | null>(null);

  useEffect(
    () =>
      device.subscribe((state, previousState) => {
        const nextContent = getSheetContent(state, previousState);
        if (nextContent) setContent(nextContent);
      }),
    [device],
  );

  if (!content) return null;
  return (
    <dialog
      className="system-sheet"
      aria-label={content.title}
      ref={(dialog) => dialog?.showModal()}
      onClose={() => setContent(null)}
    >
      <h2>{content.title}</h2>
      <small>A stand-in. On a phone, the system shows this.</small>
      {content.imageUri && <img src={content.imageUri} alt="Shared photo" />}
      {content.lines.map((line) => (
        <p key={line}>{line}</p>
      ))}
      <form method="dialog">
        <button>Dismiss</button>
      </form>
    </dialog>
  );
}
