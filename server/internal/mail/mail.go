// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"headland/internal/config"
)

// smtpTimeout applies to each step of a delivery. It is well below the app's request timeout.
const smtpTimeout = 5 * time.Second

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
	return s.client.DialAndSendWithContext(ctx, smtpMessage)
}
