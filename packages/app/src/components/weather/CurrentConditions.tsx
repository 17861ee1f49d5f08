import { formatTime } from "@sassafras/shared/time/format";
import {
  formatPrecipitation,
  formatTemperature,
  formatWind,
  toSentenceCase,
} from "@sassafras/shared/weather/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AvailableWeather } from "../../hooks/useWeather";
import { fixedColors, radii, spacing } from "../../theme";
import { pillOnGradient } from "../../theme/weatherColors";
import { Icon, type IconName, Row, Text } from "../ui";
import { getSkyAppearance } from "./appearance";
import { GradientFill } from "./GradientFill";

interface CurrentConditionsProps {
  preserveName: string;
  weather: AvailableWeather;
}

export function CurrentConditions({ preserveName, weather }: CurrentConditionsProps): ReactElement {
  const { snapshot, isNight, sunset } = weather.outlook;
  const sky = getSkyAppearance(snapshot.condition, isNight);
  return (
    <View style={[styles.card, { backgroundColor: sky.gradient[1] }]}>
      <GradientFill gradient={sky.gradient} direction="diagonal" />
      <Row shouldWrap style={styles.spread}>
        <Text variant="rowTitle" style={styles.text}>
          {preserveName}
        </Text>
        {weather.asOfLabel && (
          <Row gap="xs" style={styles.pill}>
            <Icon
              name={weather.isOnline ? "time-outline" : "cloud-offline-outline"}
              size={14}
              tint={fixedColors.white}
            />
            <Text variant="pill" style={styles.text}>
              {weather.asOfLabel}
            </Text>
          </Row>
        )}
      </Row>
      <Row>
        <View accessible style={styles.reading}>
          {snapshot.tempC !== null && (
            <Text variant="hero" maxFontSizeMultiplier={1.3} style={styles.text}>
              {formatTemperature(snapshot.tempC)}
            </Text>
          )}
          <Text variant={snapshot.tempC === null ? "name" : "rowTitle"} style={styles.text}>
            {toSentenceCase(snapshot.condition) || "No current reading"}
          </Text>
        </View>
        <Icon name={sky.icon} size={84} tint={sky.iconOnGradient} />
      </Row>
      <Row shouldWrap style={styles.spread}>
        <Measurement icon="umbrella-outline" label={formatPrecipitation(snapshot)} />
        <Measurement icon="flag-outline" label={formatWind(snapshot)} />
        <Measurement icon="moon-outline" label={`Sunset ${formatTime(sunset)}`} />
      </Row>
    </View>
  );
}

function Measurement({
  icon,
  label,
}: {
  icon: IconName;
  label: string | null;
}): ReactElement | null {
  if (label === null) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} tint={fixedColors.white} />
      <Text variant="caption" style={styles.text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.sheet, overflow: "hidden" },
  spread: { justifyContent: "space-between" },
  reading: { flex: 1 },
  text: { flexShrink: 1, color: fixedColors.white },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: pillOnGradient,
  },
});
