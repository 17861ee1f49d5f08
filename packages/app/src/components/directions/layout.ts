import { createThemedStyles, radii } from "../../theme";

/** How far the panel's rounded corners cover the map. */
export const PANEL_OVERLAP = radii.sheet;

/** The map above the panel, shared by the route and its skeleton so that nothing jumps. */
export const useLayoutStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  map: { height: "44%", backgroundColor: colors.surfaceMuted },
  panel: {
    flex: 1,
    marginTop: -PANEL_OVERLAP,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
