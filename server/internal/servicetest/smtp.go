package servicetest

import (
	"io"
	"log"
	"net"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"sassafras/internal/config"
)

var signInCodePattern = regexp.MustCompile(`sign-in code is (\d{6})`)

// SMTPServer keeps the messages that it accepts.
type SMTPServer struct {
	Settings config.Mail
	// IsRefusing makes the server refuse each recipient, with a reply that repeats the address.
	IsRefusing atomic.Bool

	mutex               sync.Mutex
	messagesByRecipient map[string][]string
}

// StartSMTPServer listens on a free loopback port until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener := Listen(t)
	s := &SMTPServer{
		Settings:            config.Mail{SMTPURL: "smtp://" + listener.Addr().String(), From: "Land Trust <events@example.org>"},
		messagesByRecipient: map[string][]string{},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: s}, nil
	}))
	// Tests kill servers in the middle of a delivery, and each reset would be printed.
	server.ErrorLog = log.New(io.Discard, "", 0)
	// Serve returns only when the cleanup closes the listener.
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return s
}

// GetMessages returns the raw messages for recipient, oldest first.
func (s *SMTPServer) GetMessages(recipient string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByRecipient[recipient])
}

// GetSignInCode returns the code in the newest sign-in email for recipient.
func (s *SMTPServer) GetSignInCode(t testing.TB, recipient string) string {
	t.Helper()
	for _, message := range slices.Backward(s.GetMessages(recipient)) {
		if match := signInCodePattern.FindStringSubmatch(message); match != nil {
			return match[1]
		}
	}
	require.FailNow(t, "no sign-in email", "recipient %s", recipient)
	return ""
}

// Listen opens a free loopback port that is closed when the test ends.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	listener := Listen(t)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 450, Message: recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messagesByRecipient[s.recipient] = append(s.server.messagesByRecipient[s.recipient], string(message))
	return nil
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (*smtpSession) Reset() {}

func (*smtpSession) Logout() error { return nil }
