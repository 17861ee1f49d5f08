export { BrowseScreen as default } from "../src/screens/BrowseScreen";
