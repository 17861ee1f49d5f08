import { formatCalendarDate } from "@sassafras/shared/time/format";
import type { Visit } from "@sassafras/shared/visits/visit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, IconButton, ListRow, Screen, Section, Text } from "../components/ui";
import { PhotoMosaic } from "../components/visits/PhotoMosaic";
import { TrailList } from "../components/visits/TrailList";
import { VisitNotFound } from "../components/visits/VisitNotFound";
import { WalkCard } from "../components/walks/WalkCard";
import { goBack } from "../services/navigation";
import { confirm, showToast } from "../services/prompts";
import { deleteVisit } from "../services/visits";
import { useBundle } from "../stores/feedStore";
import { useVisit } from "../stores/visitStore";

export function VisitDetailScreen({ visitId }: { visitId: string }): ReactElement {
  // The deleted visit stays on screen while the screen slides away.
  const [deletedVisit, setDeletedVisit] = useState<Visit>();
  const visit = useVisit(visitId) ?? deletedVisit;
  if (!visit) return <VisitNotFound />;

  async function requestDeletion(target: Visit): Promise<void> {
    if (!(await confirmDeletion(target))) return;
    setDeletedVisit(target);
    try {
      await deleteVisit(target);
    } catch {
      showToast("The visit could not be deleted. Try again.");
      return;
    }
    showToast("Visit deleted");
    goBack();
  }

  return (
    <Screen
      title="Visit"
      headerActions={
        <IconButton
          icon="trash-outline"
          color="danger"
          accessibilityLabel="Delete visit"
          onPress={() => requestDeletion(visit)}
        />
      }
      footer={
        <Button
          label="Edit visit"
          icon="create-outline"
          onPress={() => router.navigate(`/visits/${visit.id}/edit`)}
        />
      }
    >
      <VisitContent visit={visit} />
    </Screen>
  );
}

function VisitContent({ visit }: { visit: Visit }): ReactElement {
  const isPublished = useBundle(visit.preserveId) !== undefined;
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {visit.preserveName}
        </Text>
        <Text color="textMuted">{formatCalendarDate(visit.date, "EEEE, MMMM d, yyyy")}</Text>
      </View>
      {visit.note !== "" && (
        <Text color="textSecondary" selectable>
          {visit.note}
        </Text>
      )}
      {visit.photos.length > 0 && <PhotoMosaic visit={visit} />}
      {visit.walk && (
        <Section title="Your walk">
          <WalkCard walkId={visit.walk.id} />
        </Section>
      )}
      {visit.trails.length > 0 && (
        <Section title="Trails walked">
          <TrailList trails={visit.trails} />
        </Section>
      )}
      {isPublished && (
        <ListRow
          icon="leaf-outline"
          title="About this preserve"
          onPress={() => router.navigate(`/preserves/${visit.preserveId}`)}
        />
      )}
    </>
  );
}

function confirmDeletion({ photos, walk }: Visit): Promise<boolean> {
  const attachments = [photos.length > 0 && "photos", walk && "recorded walk"].filter(Boolean);
  const subject =
    attachments.length > 0 ? `The visit and its ${attachments.join(" and ")}` : "The visit";
  return confirm({
    title: "Delete this visit?",
    message: `${subject} will be removed from this phone. This cannot be undone.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
}
