import type { Organization } from "@sassafras/shared/api";
import { formatInteger, formatMiles } from "@sassafras/shared/units/format";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FeedFallback } from "../components/feed/FeedFallback";
import { Icon, ListRow, PreservePhoto, Screen, Section, StatRow, Text } from "../components/ui";
import { synchronizeFeed } from "../services/feed/feedSynchronization";
import { openLink } from "../services/links";
import { useBundles, useFeedStore } from "../stores/feedStore";
import { radii, spacing } from "../theme";

const DATA_CREDITS = [
  {
    title: "Maps and roads",
    source: "© OpenStreetMap contributors, ODbL",
    url: "https://www.openstreetmap.org/copyright",
  },
  { title: "Elevation", source: "NASA SRTM", url: "https://www.earthdata.nasa.gov" },
  { title: "Weather", source: "US National Weather Service", url: "https://www.weather.gov" },
  { title: "Zip codes", source: "GeoNames, CC BY 4.0", url: "https://www.geonames.org" },
];

export function AboutScreen(): ReactElement {
  const organization = useFeedStore((state) => state.organization?.data);
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About" onRefresh={synchronizeFeed}>
      {organization ? (
        <>
          <Mission organization={organization} />
          <Contact organization={organization} />
        </>
      ) : (
        <FeedFallback />
      )}
      <Section title="Data credits">
        <View>
          {DATA_CREDITS.map(({ title, source, url }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={source}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              hasDivider
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        Sassafras{version ? `, version ${version}` : ""}
      </Text>
    </Screen>
  );
}

function Mission({ organization }: { organization: Organization }): ReactElement {
  const bundles = useBundles();
  const cover = bundles.find(({ preserve }) => preserve.photos.length > 0) ?? bundles[0];
  const acres = bundles.reduce((total, { preserve }) => total + preserve.acres, 0);
  const trailKm = bundles
    .flatMap(({ trails }) => trails)
    .reduce((total, trail) => total + trail.lengthKm, 0);
  // A YAML block keeps the line breaks of the publisher's editor. Only blank lines end a paragraph.
  const paragraphs = organization.mission.trim().split(/\n\s*\n/);

  return (
    <>
      {cover && <PreservePhoto preserveId={cover.preserve.id} size="full" style={styles.cover} />}
      <Text role="heading" variant="title">
        {organization.name}
      </Text>
      {cover && (
        <StatRow
          stats={[
            { value: String(bundles.length), label: bundles.length > 1 ? "preserves" : "preserve" },
            { value: formatInteger(acres), label: "acres" },
            { value: formatMiles(trailKm * 1000), label: "of trails" },
          ]}
        />
      )}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} color="textSecondary">
          {paragraph.replace(/\s*\n\s*/g, " ")}
        </Text>
      ))}
    </>
  );
}

function Contact({ organization }: { organization: Organization }): ReactElement | null {
  const { contactEmail, phone, websiteUrl } = organization;
  if (!contactEmail && !phone && !websiteUrl) return null;
  return (
    <Section title="Contact">
      <View>
        {contactEmail ? (
          <ListRow
            icon="mail-outline"
            title={contactEmail}
            onPress={() => openLink(`mailto:${contactEmail}`)}
          />
        ) : null}
        {phone ? (
          <ListRow
            icon="call-outline"
            title={phone}
            onPress={() => openLink(`tel:${phone.replace(/[a-z].*|[^\d+]/gi, "")}`)}
          />
        ) : null}
        {websiteUrl ? (
          <ListRow
            icon="globe-outline"
            title={websiteUrl.replace(/^https?:\/\/|\/$/g, "")}
            onPress={() => openLink(websiteUrl)}
          />
        ) : null}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, marginBottom: spacing.xs, borderRadius: radii.card },
});
