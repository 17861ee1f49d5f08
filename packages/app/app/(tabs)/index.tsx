export { MapHomeScreen as default } from "../../src/screens/MapHomeScreen";
