package auth

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/mail"
	"headland/internal/postgres"
	"headland/internal/shortcode"
	"headland/internal/user"
)

const (
	codeLifetime      = 10 * time.Minute
	maxCodeAttempts   = 5
	codeRequestWindow = time.Hour
	maxCodeRequests   = 10
)

const codeMailText = `Your Headland sign-in code is %s

It lasts %.0f minutes. If you did not ask for it, you can ignore this e-mail.
`

// RequestCode mails a new sign-in code, which cancels the previous one.
func (s *Service) RequestCode(ctx context.Context, emailInput string) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	code := shortcode.GenerateNumericCode()
	codeID, err := s.storeCode(ctx, email, code)
	if err != nil {
		return err
	}
	if err := s.mailCode(ctx, email, code); err != nil {
		// An undelivered code neither cancels the previous one nor counts toward the request limit.
		return errors.Join(err, deleteUnattemptedCode(context.WithoutCancel(ctx), s.Pool, codeID))
	}
	return nil
}

func (s *Service) mailCode(ctx context.Context, email, code string) error {
	text := fmt.Sprintf(codeMailText, code, codeLifetime.Minutes())
	err := s.mailSender.Send(ctx, mail.Message{Recipient: email, Subject: "Your Headland sign-in code", Text: text})
	if errors.Is(err, mail.ErrInvalidRecipient) {
		return apperror.NewValidationFailed("email: the SMTP server reports that the address does not exist")
	}
	if err != nil {
		slog.ErrorContext(ctx, "sign-in code was not sent", "error", err)
		return apperror.NewUnavailable("the SMTP server did not accept the sign-in mail")
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, email, code string) (int64, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (int64, error) {
		now := s.Clock.Now()
		requestTimes, err := lockCodeRequests(ctx, tx, email, now.Add(-codeRequestWindow))
		if err != nil {
			return 0, err
		}
		if len(requestTimes) >= maxCodeRequests {
			retryAfter := requestTimes[0].Add(codeRequestWindow).Sub(now)
			return 0, apperror.NewRateLimited(retryAfter, "limit of %d codes an hour per email exceeded", maxCodeRequests)
		}
		return insertCode(ctx, tx, email, hashCode(email, code), now)
	})
}

// VerifyCode exchanges a sign-in code for a session. The first sign-in creates the user.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (api.Session, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return api.Session{}, err
	}
	now := s.Clock.Now()
	codeHash := hashCode(email, shortcode.NormalizeInput(codeInput))
	// The attempt is outside the transaction, so that it also counts when the code is wrong.
	attempt, err := recordCodeAttempt(ctx, s.Pool, email, codeHash, now.Add(-codeLifetime))
	if err != nil {
		return api.Session{}, postgres.ReplaceNoRows(err, apperror.NewWrongCode(0))
	}
	if !attempt.IsMatch {
		return api.Session{}, apperror.NewWrongCode(attempt.RemainingAttempts)
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Session, error) {
		account, err := user.GetOrCreateByEmail(ctx, tx, email, now)
		if err != nil {
			return api.Session{}, err
		}
		return CreateSession(ctx, tx, account, now)
	})
}

func hashCode(email, code string) []byte {
	return hashSecret(email + " " + code)
}

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(input, shortcode.IsInvisible))
	// The comparison refuses display names and comments, which ParseAddress accepts.
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return "", apperror.NewValidationFailed("email: must have the form name@example.com")
	}
	return email, nil
}
