/** Both themes use the same tiles, so these colors do not depend on the theme. */
export const MAP_COLORS = {
  ground: "#f3f1e8",
  userLocation: "#0a84ff",
  userLocationRing: "#ffffff",
  accuracyFill: "rgba(10, 132, 255, 0.14)",
  labelBackground: "#0f172a",
  labelText: "#ffffff",
} as const;
