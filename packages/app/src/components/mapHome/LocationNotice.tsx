import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openSettings } from "../../services/links";
import type { LocationStatus } from "../../stores/locationStore";
import { spacing } from "../../theme";
import { Banner, type BannerProps } from "../ui";

const OPEN_SETTINGS = { label: "Settings", onPress: openSettings };
const SEARCHING: BannerProps = { icon: "locate-outline", title: "Finding your location…" };

const NOTICES: Record<LocationStatus, BannerProps | null> = {
  checking: SEARCHING,
  undetermined: SEARCHING,
  searching: SEARCHING,
  slow: {
    icon: "locate-outline",
    title: "Still looking for your location.",
    message: "Step outside, or search by zip code.",
  },
  unavailable: {
    tone: "warning",
    title: "Position unavailable.",
    message: "Search by zip code instead.",
  },
  denied: {
    tone: "warning",
    icon: "navigate-outline",
    title: "Location access is off.",
    message: "Allow it to see preserves near you, or search by zip code.",
    action: OPEN_SETTINGS,
  },
  servicesDisabled: {
    tone: "warning",
    icon: "navigate-outline",
    title: "Location Services are off.",
    message: "Turn them on to see preserves near you, or search by zip code.",
    action: OPEN_SETTINGS,
  },
  located: null,
};

/** Explains why there is no position to search from. */
export function LocationNotice({ status }: { status: LocationStatus }): ReactElement | null {
  const notice = NOTICES[status];
  return notice && <Banner {...notice} isAlert style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { margin: spacing.md, marginTop: 0 } });
