import type { DailyForecast } from "@sassafras/shared/api";
import {
  formatForecastDay,
  formatTemperature,
  toSentenceCase,
} from "@sassafras/shared/weather/format";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { createThemedStyles, radii, spacing } from "../../theme";
import { temperatureGradient } from "../../theme/weatherColors";
import { Card, Icon, Row, Text } from "../ui";
import { getSkyAppearance } from "./appearance";
import { GradientFill } from "./GradientFill";

/** Below this width, in points at the default text size, the conditions need the bars' space. */
const MIN_WIDTH_FOR_BARS = 360;
const TEMPERATURE_COLUMN_WIDTH = 36;

export function ForecastTable({
  days,
  today,
}: {
  days: DailyForecast[];
  today: string;
}): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const temperatures = days
    .flatMap((day) => [day.minC, day.maxC])
    .filter((value) => value !== null);
  const temperatureStyle = [styles.temperature, { minWidth: TEMPERATURE_COLUMN_WIDTH * fontScale }];
  return (
    <Card style={styles.card}>
      {days.map((day) => {
        const sky = getSkyAppearance(day.condition);
        return (
          <Row
            key={day.date}
            accessible
            role="group"
            aria-label={describeDay(day, today)}
            style={styles.row}
          >
            <Icon name={sky.icon} size={26} tint={sky.iconOnSurface} />
            <View style={styles.description}>
              <Text variant="rowTitle">{formatForecastDay(day.date, today)}</Text>
              <Text variant="caption" color="textMuted">
                {toSentenceCase(day.condition)}
              </Text>
            </View>
            <Text variant="note" color="textMuted" style={temperatureStyle}>
              {formatTemperature(day.minC)}
            </Text>
            {width / fontScale >= MIN_WIDTH_FOR_BARS && (
              <RangeBar day={day} temperatures={temperatures} />
            )}
            <Text variant="rowTitle" style={temperatureStyle}>
              {formatTemperature(day.maxC)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

/** The day's range, on a scale that spans all of temperatures. */
function RangeBar({
  day,
  temperatures,
}: {
  day: DailyForecast;
  temperatures: number[];
}): ReactElement {
  const styles = useStyles();
  const { minC, maxC } = day;
  return (
    <View style={styles.track}>
      {minC !== null && maxC !== null && (
        <>
          <View style={{ flexGrow: minC - Math.min(...temperatures) }} />
          <View style={[styles.range, { flexGrow: maxC - minC }]}>
            <GradientFill gradient={temperatureGradient} direction="horizontal" />
          </View>
          <View style={{ flexGrow: Math.max(...temperatures) - maxC }} />
        </>
      )}
    </View>
  );
}

function describeDay({ date, condition, minC, maxC }: DailyForecast, today: string): string {
  return [
    formatForecastDay(date, today),
    toSentenceCase(condition),
    maxC !== null && `high ${formatTemperature(maxC)}`,
    minC !== null && `low ${formatTemperature(minC)}`,
  ]
    .filter(Boolean)
    .join(", ");
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.sm },
  description: { flex: 1, marginLeft: spacing.xs },
  temperature: { textAlign: "right", fontVariant: ["tabular-nums"] },
  track: {
    flexDirection: "row",
    width: 64,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  range: { minWidth: 6, borderRadius: radii.full, overflow: "hidden" },
}));
