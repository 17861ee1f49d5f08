// The types of @rneui/base import this module, which the app does not install.
declare module "react-native-vector-icons/Icon" {
  export type IconProps = import("react-native").TextProps & { name: string };
  export type IconButtonProps = IconProps;
}
