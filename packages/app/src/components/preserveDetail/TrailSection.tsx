import type { PreserveBundle } from "@sassafras/shared/api";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { DIFFICULTY_LABELS, formatTrailLength } from "../../domain/trailText";
import { useClosures } from "../../hooks/useClosures";
import { TrailBlaze } from "../trailMap/TrailBlaze";
import { ListRow, Pill, Section } from "../ui";

export function TrailSection({ bundle }: { bundle: PreserveBundle }): ReactElement | null {
  const { preserve, trails } = bundle;
  const { closedTrailIds } = useClosures(preserve.id);
  if (trails.length === 0) return null;

  return (
    <Section title="Trails">
      <View>
        {trails.map((trail, index) => (
          <ListRow
            key={trail.id}
            leading={
              <TrailBlaze trail={trail} isClosed={closedTrailIds.includes(trail.id)} size={30} />
            }
            title={trail.name}
            subtitle={[formatTrailLength(trail), DIFFICULTY_LABELS[trail.difficulty], trail.surface]
              .filter(Boolean)
              .join(" · ")}
            trailing={
              closedTrailIds.includes(trail.id) ? <Pill label="Closed" tone="warning" /> : undefined
            }
            hasDivider={index < trails.length - 1}
            onPress={() =>
              router.navigate({
                pathname: "/preserves/[preserveId]/trail-map",
                params: { preserveId: preserve.id, trailId: trail.id },
              })
            }
          />
        ))}
      </View>
    </Section>
  );
}
