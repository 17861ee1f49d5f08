import type { Preserve } from "@sassafras/shared/api";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, EmptyState, Row, Screen, Section, Skeleton, Text } from "../components/ui";
import { AlertBanner } from "../components/weather/AlertBanner";
import { GEAR_APPEARANCE, UNAVAILABLE_APPEARANCE } from "../components/weather/appearance";
import { CurrentConditions } from "../components/weather/CurrentConditions";
import { ForecastTable } from "../components/weather/ForecastTable";
import { type AvailableWeather, useWeather } from "../hooks/useWeather";
import { refreshWeather } from "../services/weather";
import type { WeatherFailure } from "../stores/weatherStore";
import { spacing } from "../theme";

export function WeatherScreen({ preserve }: { preserve: Preserve }): ReactElement {
  const weather = useWeather(preserve);
  return (
    <Screen title="Weather" onRefresh={() => refreshWeather(preserve.id)}>
      {weather.status === "available" && <Report preserveName={preserve.name} weather={weather} />}
      {weather.status === "loading" && <ReportSkeleton />}
      {weather.status === "offline" && <EmptyState {...UNAVAILABLE_APPEARANCE.offline} />}
      {(weather.status === "unreachable" || weather.status === "providerDown") && (
        <Failure preserveId={preserve.id} failure={weather.status} />
      )}
    </Screen>
  );
}

function Report({
  preserveName,
  weather,
}: {
  preserveName: string;
  weather: AvailableWeather;
}): ReactElement {
  const { activeAlerts, days, today, gear } = weather.outlook;
  return (
    <>
      <CurrentConditions preserveName={preserveName} weather={weather} />
      {activeAlerts.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} now={weather.now} />
      ))}
      {days.length > 0 && (
        <Section title={`${days.length}-day forecast`}>
          <ForecastTable days={days} today={today} />
        </Section>
      )}
      <Section title="What to bring">
        <Row shouldWrap>
          {gear.map((item) => (
            <Chip
              key={item}
              label={GEAR_APPEARANCE[item].label}
              icon={GEAR_APPEARANCE[item].icon}
            />
          ))}
        </Row>
      </Section>
      <Text variant="caption" color="textMuted" style={styles.credit}>
        From the National Weather Service
      </Text>
    </>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={186} radius="sheet" />
      <Skeleton width={112} height={12} />
      <Skeleton height={168} radius="card" />
      <Skeleton width={112} height={12} />
      <Skeleton width="70%" height={36} radius="full" />
    </View>
  );
}

function Failure({
  preserveId,
  failure,
}: {
  preserveId: string;
  failure: WeatherFailure;
}): ReactElement {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRefresh(): Promise<void> {
    setIsRetrying(true);
    await refreshWeather(preserveId);
    setIsRetrying(false);
  }

  return (
    <EmptyState
      {...UNAVAILABLE_APPEARANCE[failure]}
      action={{ label: "Retry", icon: "refresh", isLoading: isRetrying, onPress: retryRefresh }}
    />
  );
}

const styles = StyleSheet.create({
  credit: { marginTop: spacing.md },
  skeleton: { gap: spacing.lg },
});
