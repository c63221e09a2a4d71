package passkey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/config"
	"headland/internal/feature"
	"headland/internal/passkey"
	"headland/internal/server"
	. "headland/internal/servertest"
)

const (
	fingerprint   = "00:01:02:03:04:05:06:07:08:09:0A:0B:0C:0D:0E:0F:10:11:12:13:14:15:16:17:18:19:1A:1B:1C:1D:1E:1F"
	androidOrigin = "android:apk-key-hash:AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8"
)

func configureApps(options *server.Options) {
	options.Config.AppleAppIDs = []string{"ABCDE12345.app.headland.mobile"}
	options.Config.AndroidPackageName = "app.headland.mobile"
	options.Config.AndroidCertificateFingerprints = []string{fingerprint}
}

func TestAppleAssociationNamesConfiguredApps(t *testing.T) {
	t.Parallel()

	response := StartServer(t, configureApps).NewAnonymousClient().Get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"webcredentials": {"apps": ["ABCDE12345.app.headland.mobile"]}}`, string(response.Body))
}

func TestAssetLinksNameConfiguredApp(t *testing.T) {
	t.Parallel()

	response := StartServer(t, configureApps).NewAnonymousClient().Get("/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {
			"namespace": "android_app",
			"package_name": "app.headland.mobile",
			"sha256_cert_fingerprints": ["`+fingerprint+`"]
		}
	}]`, string(response.Body))
}

func TestOriginOfConfiguredAndroidCertificateIsAccepted(t *testing.T) {
	t.Parallel()
	phone := StartServer(t, configureApps).CreateUser("Anna Berg").NewPasskeyDevice()
	phone.RelyingParty.Origin = androidOrigin

	phone.RegisterPasskey().RequireSuccess()
	signIn(phone).RequireSuccess()
}

func TestMalformedFingerprintIsReportedWithVariableName(t *testing.T) {
	t.Parallel()

	_, err := passkey.NewService(feature.Dependencies{}, config.Config{AndroidCertificateFingerprints: []string{"AB:CD"}})

	assert.ErrorContains(t, err, "ANDROID_CERTIFICATE_FINGERPRINTS")
}

func TestServerWithIPAddressAsPublicURLRunsWithoutPasskeys(t *testing.T) {
	t.Parallel()
	s := StartServer(t, func(options *server.Options) { options.Config.PublicURL.Host = "127.0.0.1:8080" })

	response := s.NewAnonymousClient().Post("/auth/passkey/request", nil)

	response.RequireError(t, http.StatusServiceUnavailable, "unavailable")
}
