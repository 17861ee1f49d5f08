# Not yet run on a device.
appId: ${APP_ID}
name: "Check 9: an offline sign-up is pending, then confirmed"
tags: [offline]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-sign-up.yaml
    env: { EVENT: Butterfly Walk }
- setAirplaneMode: enabled
- assertVisible: Offline
- tapOn: { text: Sign up, below: Party size }
- assertVisible: Pending.*
- setAirplaneMode: disabled
- extendedWaitUntil: { visible: "Registered.*", timeout: 60000 }
# Releases the seat for the next run.
- tapOn: Cancel sign-up
- tapOn: Yes, cancel
