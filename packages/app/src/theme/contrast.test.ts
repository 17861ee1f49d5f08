import { darkColors, lightColors } from "./colors";
import { getContrastRatio, getReadableTextColor } from "./contrast";

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test.each([
    ["text", "surfaceRaised"],
    ["textMuted", "background"],
    ["textMuted", "surfaceMuted"],
    ["primary", "surfaceMuted"],
    ["onPrimary", "primary"],
    ["neutral", "neutralTint"],
    ["success", "successTint"],
    ["warning", "warningTint"],
    ["danger", "dangerTint"],
  ] as const)("has 4.5:1 for %s on %s", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(["#ffffff", "#eab308", "#ea580c", "#777777", "#2563eb", "#000000"])(
  "a blaze letter has 4.5:1 on %s",
  (colorHex) => {
    expect(getContrastRatio(getReadableTextColor(colorHex), colorHex)).toBeGreaterThanOrEqual(4.5);
  },
);
