import type { Event } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useBundles } from "../../stores/feedStore";
import { Icon, ListRow, ModalSheet } from "../ui";

interface PreserveFilterSheetProps {
  /** The upcoming events of every preserve. */
  events: Event[];
  selectedId: string | undefined;
  onSelect: (preserveId: string | undefined) => void;
  onClose: () => void;
}

function formatEventCount(eventCount: number): string {
  if (eventCount === 0) return "No upcoming events";
  return eventCount === 1 ? "1 event" : `${eventCount} events`;
}

/** Lists the preserves with events first. */
export function PreserveFilterSheet({
  events,
  selectedId,
  onSelect,
  onClose,
}: PreserveFilterSheetProps): ReactElement {
  const preserves = useBundles().map(({ preserve: { id, name } }) => ({
    id,
    name,
    eventCount: events.filter(({ preserveId }) => preserveId === id).length,
  }));
  const options = [
    { id: undefined, name: "All preserves", eventCount: events.length },
    ...preserves.filter(({ eventCount }) => eventCount > 0),
    ...preserves.filter(({ eventCount }) => eventCount === 0),
  ];

  return (
    <ModalSheet title="Show events at" isVisible onClose={onClose}>
      <View>
        {options.map(({ id, name, eventCount }, index) => (
          <ListRow
            key={id ?? ""}
            title={name}
            subtitle={formatEventCount(eventCount)}
            trailing={id === selectedId ? <Icon name="checkmark" color="primary" /> : null}
            accessibilityLabel={`${name}, ${formatEventCount(eventCount)}${id === selectedId ? ", selected" : ""}`}
            hasDivider={index < options.length - 1}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
