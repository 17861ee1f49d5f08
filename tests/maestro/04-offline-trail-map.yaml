# Not yet run on a device.
appId: ${APP_ID}
name: "Check 4: a downloaded trail map works in airplane mode"
tags: [offline]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/open-heron-run.yaml
- tapOn: Download for offline.*
- extendedWaitUntil: { visible: Saved offline, timeout: 120000 }
- setAirplaneMode: enabled
- assertVisible: Offline
- setLocation: { latitude: 39.896385, longitude: -75.782283 }
- tapOn: Trail map
- assertVisible: Legend
- assertVisible: Creek Trail,.*
- assertVisible: Center on my position
- takeScreenshot: 04-first-position
- travel:
    points: ["39.896385, -75.782283", "39.8964, -75.7829"]
    speed: 2
- takeScreenshot: 04-second-position
- tapOn: Where am I
- assertVisible: .*-75\.782[7-9]\d.*
