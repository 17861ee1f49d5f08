# Not yet run on a device.
appId: ${APP_ID}
name: "Check 2: without location, the zip field is focused and refuses 1234"
---
- clearState
- runFlow:
    file: subflows/launch.yaml
    env: { LOCATION: deny }
# Android can still show its prompt for a permission that is only revoked.
- tapOn: { text: "Don.t allow", optional: true }
- takeScreenshot: 02-region
# No tap comes first, so the text arrives only if the field is focused.
- inputText: "1234"
- tapOn: Search
- assertVisible: Enter a 5-digit zip code.
