import { formatMiles } from "@sassafras/shared/units/format";
import type { VisitTrail } from "@sassafras/shared/visits/visit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Blaze, Card, ListRow } from "../ui";

interface TrailListProps {
  trails: VisitTrail[];
  /** When given, each row is a checkbox. */
  selection?: { trails: VisitTrail[]; onChange: (trails: VisitTrail[]) => void };
}

export function TrailList({ trails, selection }: TrailListProps): ReactElement {
  const selectedIds = new Set(selection?.trails.map((trail) => trail.id));

  function toggleTrail(toggledId: string): void {
    selection?.onChange(trails.filter(({ id }) => selectedIds.has(id) !== (id === toggledId)));
  }

  return (
    <Card style={styles.card}>
      {trails.map((trail, index) => (
        <ListRow
          key={trail.id}
          title={trail.name}
          subtitle={formatMiles(trail.lengthKm * 1000)}
          leading={<Blaze blaze={trail.blaze} colorHex={trail.colorHex} />}
          hasDivider={index < trails.length - 1}
          isChecked={selection && selectedIds.has(trail.id)}
          onPress={selection && (() => toggleTrail(trail.id))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
