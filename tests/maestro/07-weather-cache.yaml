# Not yet run on a device.
appId: ${APP_ID}
name: "Check 7: cached weather shows its time offline"
tags: [offline]
onFlowComplete:
  - setAirplaneMode: disabled
---
# Maestro cannot move the clock, so the snapshot is seconds old here and not 2 hours.
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/open-heron-run.yaml
- scrollUntilVisible: { element: 'Weather, -?\d+°.*' }
- setAirplaneMode: enabled
- tapOn: Weather, -?\d+°.*
- assertVisible: As of .*
- assertVisible: 3-day forecast
