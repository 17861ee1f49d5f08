# Not yet run on a device.
appId: ${APP_ID}
name: "Check 5: a newer release makes a pack stale"
tags: [needs-publish]
---
# Needs a downloaded pack of Heron Run, and a later publish that changes that preserve.
- runFlow:
    file: subflows/launch.yaml
    env: { LOCATION: allow }
- tapOn: Saved
- tapOn: Offline packs
- assertVisible: .*Out of date.*
- tapOn: Update Heron Run Preserve
- extendedWaitUntil: { visible: ".*Ready.*", timeout: 120000 }
