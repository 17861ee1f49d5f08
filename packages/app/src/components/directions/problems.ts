import type { DirectionsProblem } from "../../hooks/useDirections";
import type { Tone } from "../../theme";
import type { IconName } from "../ui";

interface ProblemAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  remedy?: "retry" | "settings";
}

export const PROBLEM_APPEARANCE: Record<DirectionsProblem, ProblemAppearance> = {
  offline: {
    icon: "cloud-offline-outline",
    tone: "neutral",
    title: "Directions need a connection",
    message: "Your maps app may have this area saved.",
  },
  weakSignal: {
    icon: "cellular-outline",
    tone: "neutral",
    title: "Directions need a connection",
    message: "The signal may be too weak here.",
    remedy: "retry",
  },
  locationDenied: {
    icon: "navigate-outline",
    tone: "neutral",
    title: "Directions need your location",
    message: "Allow it in Settings, or use your maps app.",
    remedy: "settings",
  },
  locationOff: {
    icon: "navigate-outline",
    tone: "neutral",
    title: "Location is turned off",
    message: "Turn it on in your phone's settings, or use your maps app.",
  },
  noPosition: {
    icon: "locate-outline",
    tone: "neutral",
    title: "Still looking for your location",
    message: "Move into the open, or use your maps app.",
  },
  outsideRegion: {
    icon: "earth-outline",
    tone: "neutral",
    title: "This drive is outside our region",
    message:
      "Our directions cover the roads around the preserves. Your maps app can get you there.",
  },
  noRoute: {
    icon: "car-outline",
    tone: "warning",
    title: "No driving route found",
    message: "Your maps app may know a way from here.",
  },
  noMap: {
    icon: "map-outline",
    tone: "neutral",
    title: "Directions aren't available yet",
    message: "Your maps app can get you there.",
  },
  serverError: {
    icon: "alert-circle-outline",
    tone: "warning",
    title: "Directions could not load",
    message: "Try again, or use your maps app.",
    remedy: "retry",
  },
};
