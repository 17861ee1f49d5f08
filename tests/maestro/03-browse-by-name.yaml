# Not yet run on a device.
appId: ${APP_ID}
name: "Check 3: Browse filters by birding, from A to Z"
---
- runFlow: subflows/launch-fresh.yaml
- tapOn: Browse by name
- assertVisible: 14 preserves
- tapOn: Birding.*
- assertVisible: 13 preserves
- assertVisible: { text: "Bobolink Meadows Preserve.*", below: "Bluebell Bottoms Preserve.*" }
- assertVisible: { text: "Cedar Water Preserve.*", below: "Bobolink Meadows Preserve.*" }
- scrollUntilVisible: { element: "Teal Landing Preserve.*" }
- assertVisible: Monarch Point Preserve.*
- assertNotVisible: Ringing Stone Woods.*
