package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/config"
	"headland/internal/mail"
)

var message = mail.Message{Recipient: "anna@example.test", Subject: "Code", Text: "Your code is 123456"}

var errorsByRecipient = map[string]error{
	"unknown@example.test":  &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such user"},
	"no-relay@example.test": &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "Relaying denied"},
}

// recordingSession is an smtp.Session that passes on the content of each message.
type recordingSession chan string

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	return errorsByRecipient[recipient]
}

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s <- string(content)
	return err
}

// newSender returns a sender that points at a local SMTP server without TLS.
func newSender(t *testing.T, tlsMode string) (*mail.SMTPSender, recordingSession) {
	t.Helper()
	session := make(recordingSession, 1)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	sender, err := mail.NewSMTPSender(config.Config{
		SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, SMTPFrom: "mail@headland.test", SMTPTLS: tlsMode,
	})
	require.NoError(t, err)
	return sender, session
}

func TestMessageIsDelivered(t *testing.T) {
	t.Parallel()
	sender, receivedMessages := newSender(t, config.SMTPNoTLS)

	require.NoError(t, sender.Send(t.Context(), message))

	assert.Regexp(t, `(?s)To: <anna@example\.test>.*Your code is 123456`, <-receivedMessages)
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		sender, receivedMessages := newSender(t, tlsMode)

		require.Error(t, sender.Send(t.Context(), message), tlsMode)

		assert.Empty(t, receivedMessages, tlsMode)
	}
}

func TestUnknownMailboxIsInvalidRecipient(t *testing.T) {
	t.Parallel()
	sender, _ := newSender(t, config.SMTPNoTLS)

	err := sender.Send(t.Context(), mail.Message{Recipient: "unknown@example.test"})

	assert.ErrorIs(t, err, mail.ErrInvalidRecipient)
}

func TestRelayRefusalKeepsItsCause(t *testing.T) {
	t.Parallel()
	sender, _ := newSender(t, config.SMTPNoTLS)

	err := sender.Send(t.Context(), mail.Message{Recipient: "no-relay@example.test"})

	assert.ErrorContains(t, err, "Relaying denied")
}
