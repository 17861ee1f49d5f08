# Not yet run on a device.
appId: ${APP_ID}
name: "Check 11: Share opens the system's sheet with the photo and its caption"
---
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/log-visit.yaml
- tapOn: Share photo 1 of 2
# iOS shows the caption only after the user chooses an app.
- runFlow:
    when: { platform: Android }
    commands:
      - assertVisible: At Bluebell Bottoms Preserve, .*
- runFlow:
    when: { platform: iOS }
    commands:
      - assertVisible: Copy
- takeScreenshot: 11-share-sheet
