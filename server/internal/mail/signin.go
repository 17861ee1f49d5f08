package mail

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

const signInBody = `Your Sassafras sign-in code is %s

Enter it in the app within %d minutes. It works once.

If you did not ask for this code, you can ignore this email.
`

// SendSignInCode emails code to address. The subject omits the code, because mail servers log subjects.
func (s *Sender) SendSignInCode(address, code string, lifetime time.Duration) error {
	body := fmt.Sprintf(signInBody, code, int(lifetime.Minutes()))
	return s.sendMessage(address, s.createMessage(uuid.NewString(), address, "Your Sassafras sign-in code", body))
}
