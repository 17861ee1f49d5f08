# Not yet run on a device.
appId: ${APP_ID}
name: "Check 8: a party of 4 is refused for 3 seats, and a party of 2 is confirmed"
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-sign-up.yaml
    env: { EVENT: Morning Bird Walk }
- tapOn: { text: Increase party size, repeat: 3, delay: 300 }
- tapOn: { text: Sign up, below: Party size }
- assertVisible: Only 3 seats left
- tapOn: { text: Decrease party size, repeat: 2, delay: 300 }
- tapOn: { text: Sign up, below: Party size }
- assertVisible: Registered.*
# Releases the seats for the next run.
- tapOn: Cancel sign-up
- tapOn: Yes, cancel
- assertVisible: 3 seats left
