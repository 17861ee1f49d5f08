# Not yet run on a device.
appId: ${APP_ID}
name: "Check 10: a visit with 2 photos is created, edited and deleted"
---
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/log-visit.yaml
- tapOn: Edit visit
- tapOn: Bluebells by the creek.
- eraseText
- inputText: Heard a wood thrush.
- tapOn: Save visit
- assertVisible: Delete visit
- assertVisible: Heard a wood thrush.
- tapOn: Delete visit
- tapOn: Delete
- assertVisible: No visits yet — log your first walk.
