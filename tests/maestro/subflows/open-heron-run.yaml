# Not yet run on a device.
appId: ${APP_ID}
---
- tapOn: Browse by name
- scrollUntilVisible: { element: "Heron Run Preserve.*" }
- tapOn: Heron Run Preserve.*
- assertVisible: Trail map
