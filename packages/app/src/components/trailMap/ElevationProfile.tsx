import { MAP_COLORS } from "@sassafras/map";
import type { ProfilePoint } from "@sassafras/shared/trails/profilePosition";
import { formatFeet, formatMiles } from "@sassafras/shared/units/format";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { getContrastRatio, spacing, useTheme } from "../../theme";
import { Row, Text } from "../ui";

const CHART_HEIGHT = 72;
/** Keeps the position dot inside the chart. */
const CHART_INSET = 7;
const BASELINE_HEIGHT = 12;
/** A smaller range is not stretched to the full height, so that a flat trail looks flat. */
const MIN_RANGE_METERS = 30;
const MIN_LINE_CONTRAST = 1.8;

interface ElevationProfileProps {
  profile: readonly ProfilePoint[];
  lengthMeters: number;
  colorHex: string;
  userPoint: ProfilePoint | undefined;
}

export function ElevationProfile(props: ElevationProfileProps): ReactElement {
  const { profile, lengthMeters, colorHex, userPoint } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const elevations = profile.map((sample) => sample.elevationMeters);
  const [lowMeters, highMeters] = [Math.min(...elevations), Math.max(...elevations)];
  const rangeMeters = Math.max(highMeters - lowMeters, MIN_RANGE_METERS);
  const profileMeters = profile[profile.length - 1]?.distanceMeters || 1;
  const plotHeight = CHART_HEIGHT - CHART_INSET - BASELINE_HEIGHT;
  const getX = (point: ProfilePoint): number => (point.distanceMeters / profileMeters) * width;
  const getY = (point: ProfilePoint): number =>
    CHART_INSET + plotHeight * (1 - (point.elevationMeters - lowMeters) / rangeMeters);

  const outline = `M${profile.map((sample) => `${getX(sample).toFixed(1)} ${getY(sample).toFixed(1)}`).join("L")}`;
  const isVisible = getContrastRatio(colorHex, colors.surface) >= MIN_LINE_CONTRAST;
  const lineColor = isVisible ? colorHex : colors.textMuted;
  const range = `${formatFeet(lowMeters)} to ${formatFeet(highMeters)}`;
  const userText = userPoint && `You are at ${formatFeet(userPoint.elevationMeters)}`;
  const userDescription = userPoint
    ? `. ${userText}, ${formatMiles(userPoint.distanceMeters)} along`
    : "";

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, ${range}${userDescription}`}
      style={styles.container}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Captions labels={[range, userText ?? ""]} />
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={`${outline}V${CHART_HEIGHT}H0Z`} fill={lineColor} fillOpacity={0.14} />
        <Path d={outline} fill="none" stroke={lineColor} strokeWidth={2} strokeLinejoin="round" />
        {userPoint && (
          <Circle
            cx={Math.min(Math.max(getX(userPoint), CHART_INSET), width - CHART_INSET)}
            cy={getY(userPoint)}
            r={5.5}
            fill={MAP_COLORS.userLocation}
            stroke={MAP_COLORS.userLocationRing}
            strokeWidth={2}
          />
        )}
      </Svg>
      <Captions labels={["0", formatMiles(lengthMeters / 2), formatMiles(lengthMeters)]} />
    </View>
  );
}

function Captions({ labels }: { labels: string[] }): ReactElement {
  return (
    <Row style={styles.captions}>
      {labels.map((label, index) => (
        <Text key={index} variant="fine" color="textMuted">
          {label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  captions: { justifyContent: "space-between" },
});
