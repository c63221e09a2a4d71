// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	gomail "github.com/wneessen/go-mail"

	"headland/internal/config"
)

// smtpTimeout applies to each step of a delivery. It is well below the app's request timeout.
const smtpTimeout = 5 * time.Second

// ErrInvalidRecipient is returned if the SMTP server reports that the recipient's address is malformed or unknown.
var ErrInvalidRecipient = errors.New("recipient address is invalid")

// invalidRecipientStatuses are the enhanced status codes of RFC 3463 and RFC 7505 for a bad mailbox, domain or syntax.
// The basic code 550 is not sufficient, because a relay also uses it to refuse this server.
var invalidRecipientStatuses = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.10"}

// Message is a plain-text e-mail.
type Message struct {
	Recipient string
	Subject   string
	Text      string
}

// Sender delivers e-mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	client      *gomail.Client
	fromAddress string
}

// NewSMTPSender returns a sender for the SMTP settings in cfg. It does not connect.
func NewSMTPSender(cfg config.Config) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(cfg.SMTPPort), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch cfg.SMTPTLS {
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Automatic discovery excludes PLAIN on an unencrypted connection.
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if cfg.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(cfg.SMTPUsername), gomail.WithPassword(cfg.SMTPPassword))
	}
	client, err := gomail.NewClient(cfg.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, fromAddress: cfg.SMTPFrom}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	smtpMessage := gomail.NewMsg()
	if err := smtpMessage.From(s.fromAddress); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := smtpMessage.To(message.Recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	smtpMessage.Subject(message.Subject)
	smtpMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	err := s.client.DialAndSendWithContext(ctx, smtpMessage)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if isSendError && slices.Contains(invalidRecipientStatuses, sendError.EnhancedStatusCode()) {
		return ErrInvalidRecipient
	}
	return err
}
