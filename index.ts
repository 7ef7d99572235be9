import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "~/app/App";
import { createPhoneServices } from "~/services/phoneServices";

// app.config.ts fails the build when the variable is not set.
const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL as string);

registerRootComponent(() => createElement(App, { services }));
