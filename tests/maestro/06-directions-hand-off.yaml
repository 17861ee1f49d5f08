# Not yet run on a device.
appId: ${APP_ID}
name: "Check 6: Directions lists the route and opens the maps app"
---
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/open-heron-run.yaml
- tapOn: Directions
- extendedWaitUntil: { visible: "Head .*", timeout: 30000 }
- tapOn: Open in device maps
- assertNotVisible: Open in device maps
- takeScreenshot: 06-maps-app
