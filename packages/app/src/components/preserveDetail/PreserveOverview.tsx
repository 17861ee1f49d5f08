import type { Preserve } from "@sassafras/shared/api";
import { ACTIVITY_LABELS } from "@sassafras/shared/preserves/search";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ACTIVITY_ICONS } from "../preserves/preserveText";
import { Chip, Icon, Row, Section, Text } from "../ui";

/** The summary, the activities and the highlights. */
export function PreserveOverview({ preserve }: { preserve: Preserve }): ReactElement {
  const { summary, activities, highlights } = preserve;
  return (
    <>
      {summary ? <Text color="textSecondary">{summary}</Text> : null}
      {activities.length > 0 && (
        <Row shouldWrap>
          {activities.map((activity) => (
            <Chip
              key={activity}
              label={ACTIVITY_LABELS[activity]}
              icon={ACTIVITY_ICONS[activity]}
            />
          ))}
        </Row>
      )}
      {highlights.length > 0 && (
        <Section title="Highlights">
          {highlights.map((highlight, index) => (
            <Row key={index} gap="md" style={styles.highlight}>
              <View style={styles.bullet}>
                <Icon name="sparkles" size={16} color="primary" />
              </View>
              <Text style={styles.highlightText}>{highlight}</Text>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { alignItems: "flex-start" },
  bullet: { paddingTop: 3 },
  highlightText: { flex: 1 },
});
