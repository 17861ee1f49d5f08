# Not yet run on a device.
appId: ${APP_ID}
---
# A fresh install, at the center of the sample's region.
- clearState
- clearKeychain
- setLocation: { latitude: 39.95, longitude: -75.17 }
- runFlow:
    file: launch.yaml
    env: { LOCATION: allow }
