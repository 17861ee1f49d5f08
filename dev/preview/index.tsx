import { registerRootComponent } from "expo";

import { Workbench } from "./src/panel/Workbench";
import { PhoneApp } from "./src/phone/PhoneApp";

const MIN_WORKBENCH_WIDTH = 760;

// The workbench loads this same page in a phone-sized iframe, which keeps modals and sheets inside.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PhoneApp);
