# Not yet run on a device.
appId: ${APP_ID}
---
# Saves a visit with two photos, and ends on its detail screen.
- addMedia:
    - ../../../dev/sample/content/preserves/heron-run/photos/creek-dawn.jpg
    - ../../../dev/sample/content/preserves/heron-run/photos/pond-dawn.jpg
- tapOn: Visits
- assertVisible: No visits yet — log your first walk.
- tapOn: Log visit
- tapOn: Preserve, none selected
- tapOn: Bluebell Bottoms Preserve
- tapOn: Add photos
# The picker's selectors belong to the system, and differ between its versions.
- runFlow:
    when: { platform: Android }
    commands:
      - tapOn: { text: "Photo taken on.*", index: 0 }
      - tapOn: { text: "Photo taken on.*", index: 1 }
- runFlow:
    when: { platform: iOS }
    commands:
      - tapOn: { id: PXGGridLayout-Info, index: 0 }
      - tapOn: { id: PXGGridLayout-Info, index: 1 }
- tapOn: Add( \(2\))?|Done
- extendedWaitUntil: { visible: Remove photo 2, timeout: 30000 }
- tapOn: { text: Note, index: 1 }
- inputText: Bluebells by the creek.
- tapOn: Save visit
- assertVisible: View photo 2 of 2
