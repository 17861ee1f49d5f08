import type { Difficulty, PreserveBundle } from "@sassafras/shared/api";
import { getClosures } from "@sassafras/shared/trails/notices";
import { formatMiles } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useNotices } from "../../stores/feedStore";
import { Blaze, ListRow, Pill, Section } from "../ui";

const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: "Easy",
  moderate: "Moderate",
  hard: "Hard",
};

export function TrailSection({ bundle }: { bundle: PreserveBundle }): ReactElement | null {
  const { preserve, trails } = bundle;
  const { closedTrailIds } = getClosures(useNotices(), preserve.id, useCurrentTime());
  if (trails.length === 0) return null;

  return (
    <Section title="Trails">
      <View>
        {trails.map((trail, index) => (
          <ListRow
            key={trail.id}
            leading={<Blaze blaze={trail.blaze} colorHex={trail.colorHex} size={30} />}
            title={trail.name}
            subtitle={[
              formatMiles(trail.lengthKm * 1000),
              DIFFICULTY_LABELS[trail.difficulty],
              trail.surface,
            ]
              .filter(Boolean)
              .join(" · ")}
            trailing={
              closedTrailIds.includes(trail.id) ? <Pill label="Closed" tone="warning" /> : undefined
            }
            hasDivider={index < trails.length - 1}
            onPress={() =>
              router.push({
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
