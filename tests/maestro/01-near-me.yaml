# Not yet run on a device.
appId: ${APP_ID}
name: "Check 1: Near me lists preserves by distance, in miles"
---
- runFlow: subflows/launch-fresh.yaml
- tapOn: Near me
- assertVisible: Near you
- assertVisible: \d+ preserves within 40 miles
- copyTextFrom: { text: '.*\d+\.\d mi.*', index: 0 }
- evalScript: ${output.firstMiles = parseFloat(maestro.copiedText.match(/(\d+\.\d) mi/)[1])}
- copyTextFrom: { text: '.*\d+\.\d mi.*', index: 1 }
- assertTrue: ${output.firstMiles <= parseFloat(maestro.copiedText.match(/(\d+\.\d) mi/)[1])}
- takeScreenshot: 01-pins
