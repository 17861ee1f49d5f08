export type Tone = "neutral" | "success" | "warning" | "danger";

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** A selected item on surfaceMuted. */
  surfaceRaised: string;
  border: string;
  /** The outline of an input, which needs 3:1 against the background. */
  borderStrong: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  neutral: string;
  neutralTint: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  scrim: string;
}

export const lightColors: Colors = {
  background: "#ffffff",
  surface: "#ffffff",
  surfaceMuted: "#f1f5f9",
  surfaceRaised: "#ffffff",
  border: "#e2e8f0",
  borderStrong: "#8593a6",
  text: "#0f172a",
  textSecondary: "#334155",
  textMuted: "#5b6b82",
  primary: "#15803d",
  onPrimary: "#ffffff",
  neutral: "#334155",
  neutralTint: "#f1f5f9",
  success: "#166534",
  successTint: "#e3f6e8",
  warning: "#92400e",
  warningTint: "#fef3c7",
  danger: "#b91c1c",
  dangerTint: "#fee2e2",
  scrim: "rgba(15, 23, 42, 0.45)",
};

export const darkColors: Colors = {
  background: "#0c110e",
  surface: "#161d19",
  surfaceMuted: "#202924",
  surfaceRaised: "#36433b",
  border: "#2a352e",
  borderStrong: "#64756a",
  text: "#f1f5f2",
  textSecondary: "#cbd5ce",
  textMuted: "#94a39a",
  primary: "#4ade80",
  onPrimary: "#052e16",
  neutral: "#cbd5ce",
  neutralTint: "#202924",
  success: "#86efac",
  successTint: "#12331f",
  warning: "#fcd34d",
  warningTint: "#3a2a08",
  danger: "#fca5a5",
  dangerTint: "#451212",
  scrim: "rgba(0, 0, 0, 0.6)",
};

/** For what is drawn on tiles and photos, which are the same in both themes. */
export const fixedColors = {
  white: "#ffffff",
  black: "#000000",
  ink: "#0f172a",
  slate: "#334155",
  green: "#15803d",
  darkGreen: "#14532d",
  photoScrim: "rgba(15, 23, 42, 0.62)",
  mapScrim: "rgba(255, 255, 255, 0.85)",
} as const;
