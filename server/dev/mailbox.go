// Package dev holds the stand-ins of the development server and the tests. The production binary does not import it.
package dev

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"sync"

	"headland/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// SignInMail is a sign-in code and its recipient.
type SignInMail struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// Mailbox is a mail.Sender that keeps sign-in codes in memory. The zero value is ready to use.
type Mailbox struct {
	mutex sync.Mutex
	mails []SignInMail
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = append(m.mails, SignInMail{Email: message.Recipient, Code: signInCodePattern.FindString(message.Text)})
	return nil
}

// GetLatestMail returns the newest mail to email, or to anyone if email is empty. It is the zero value if none exists.
func (m *Mailbox) GetLatestMail(email string) SignInMail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, received := range slices.Backward(m.mails) {
		if email == "" || strings.EqualFold(received.Email, email) {
			return received
		}
	}
	return SignInMail{}
}
