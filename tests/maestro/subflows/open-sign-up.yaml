# Not yet run on a device.
appId: ${APP_ID}
---
# Opens the sign-up form of the event titled EVENT, with a new account.
- evalScript: ${output.email = "maestro-" + Date.now() + "@example.org"}
- tapOn: Events
- scrollUntilVisible: { element: "${EVENT},.*" }
- tapOn: ${EVENT},.*
- tapOn: Sign up
- assertVisible: What’s your email\?
- inputText: ${output.email}
- tapOn: Send code
- assertVisible: Check your email
- evalScript: ${output.code = json(http.get(MAIL_URL + "/messages?to=" + output.email).body)[0].signInCode}
- inputText: ${output.code}
- assertVisible: Party size
# The label and the input have the same text, and the input is the second.
- tapOn: { text: Your name, index: 1 }
- inputText: Test Visitor
- pressKey: Enter
