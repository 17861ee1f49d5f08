export { VisitsScreen as default } from "../../src/screens/VisitsScreen";
