# Not yet run on a device.
appId: ${APP_ID}
---
# Launches the app with its stored data. LOCATION is "allow" or "deny".
- launchApp:
    permissions:
      all: allow
      location: ${LOCATION}
- runFlow:
    when:
      true: ${typeof METRO_URL !== "undefined"}
    commands:
      - openLink: exp+sassafras://expo-development-client/?url=${encodeURIComponent(METRO_URL)}&disableOnboarding=1
      # iOS asks before it opens a link.
      - tapOn: { text: Open, optional: true }
- extendedWaitUntil: { visible: Near me, timeout: 120000 }
- extendedWaitUntil: { notVisible: Loading preserves…, timeout: 30000 }
