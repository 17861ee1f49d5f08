import type { Preserve } from "@sassafras/shared/api";
import {
  formatPrecipitation,
  formatTemperature,
  formatWind,
  toSentenceCase,
} from "@sassafras/shared/weather/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type AvailableWeather, useWeather } from "../../hooks/useWeather";
import { useBundle } from "../../stores/feedStore";
import { spacing } from "../../theme";
import { Card, Icon, Pill, Row, Skeleton, Text } from "../ui";
import { getAlertTone } from "./AlertBanner";
import { GEAR_APPEARANCE, getSkyAppearance, UNAVAILABLE_APPEARANCE } from "./appearance";

const ICON_SIZE = 32;

/** The summary on Preserve detail, which opens the Weather screen. */
export function WeatherStrip({ preserveId }: { preserveId: string }): ReactElement | null {
  const bundle = useBundle(preserveId);
  return bundle ? <PreserveWeatherStrip preserve={bundle.preserve} /> : null;
}

function PreserveWeatherStrip({ preserve }: { preserve: Preserve }): ReactElement {
  const weather = useWeather(preserve);
  const openWeather = (): void => router.navigate(`/preserves/${preserve.id}/weather`);
  if (weather.status === "available") return <Summary weather={weather} onPress={openWeather} />;

  if (weather.status === "loading") {
    return (
      <Card accessibilityLabel="Weather, loading" onPress={openWeather} style={styles.card}>
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius="full" />
        <View style={[styles.text, styles.skeletonLines]}>
          <Skeleton width="45%" height={16} />
          <Skeleton width="80%" height={12} />
        </View>
      </Card>
    );
  }

  const { title, icon } = UNAVAILABLE_APPEARANCE[weather.status];
  return (
    <Card accessibilityLabel={title} onPress={openWeather} style={styles.card}>
      <Icon name={icon} size={24} color="textMuted" />
      <Text variant="note" color="textMuted" style={styles.text}>
        {title}
      </Text>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

function Summary({
  weather,
  onPress,
}: {
  weather: AvailableWeather;
  onPress: () => void;
}): ReactElement {
  const { snapshot, isNight, gear, activeAlerts } = weather.outlook;
  const sky = getSkyAppearance(snapshot.condition, isNight);
  const temperature = snapshot.tempC === null ? "" : formatTemperature(snapshot.tempC);
  const headline = `${temperature} ${toSentenceCase(snapshot.condition)}`.trim() || "Forecast";
  const measurements = [formatPrecipitation(snapshot), formatWind(snapshot)].filter(Boolean);
  const advice = gear[0] && GEAR_APPEARANCE[gear[0]].advice;
  const details = [measurements.join(" · "), advice].filter(Boolean);
  const alertNames = activeAlerts.map((alert) => alert.event);
  const label = [
    "Weather",
    headline,
    ...measurements,
    advice,
    ...alertNames,
    weather.asOfLabel,
  ].filter(Boolean);

  return (
    <Card accessibilityLabel={label.join(", ")} onPress={onPress} style={styles.card}>
      <Icon name={sky.icon} size={ICON_SIZE} tint={sky.iconOnSurface} />
      <View style={styles.text}>
        <Text variant="rowTitle">{headline}</Text>
        <Text variant="caption" color="textMuted">
          {details.join("\n")}
        </Text>
        {(activeAlerts.length > 0 || weather.asOfLabel !== null) && (
          <Row gap="xs" shouldWrap style={styles.pills}>
            {activeAlerts.map((alert) => (
              <Pill key={alert.id} label={alert.event} tone={getAlertTone(alert)} icon="warning" />
            ))}
            {weather.asOfLabel && <Pill label={weather.asOfLabel} icon="time-outline" />}
          </Row>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 63 },
  text: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
  pills: { marginTop: spacing.sm },
});
