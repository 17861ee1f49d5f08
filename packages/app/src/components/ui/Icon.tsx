import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import type { ReactElement } from "react";

import { useTheme, type Colors } from "../../theme";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** A color value that replaces the theme's, for icons on tiles and photos. */
  tint?: string;
}

/** A decorative icon. The control or text around it carries the label. */
export function Icon({ name, size = 20, color = "text", tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
