package passkey

import (
	"strings"

	"headland/internal/api"
)

// GetAppleAssociation returns the file that lets the configured iOS apps use this host's passkeys.
func (s *Service) GetAppleAssociation() api.AppleAssociation {
	var association api.AppleAssociation
	association.Webcredentials.Apps = append([]string{}, s.config.AppleAppIDs...)
	return association
}

// ListAndroidAssetLinks returns the statements that let the configured Android app use this host's passkeys, one for
// each signing certificate.
func (s *Service) ListAndroidAssetLinks() []api.AndroidAssetLink {
	links := []api.AndroidAssetLink{}
	for _, fingerprint := range s.config.AndroidCertificateFingerprints {
		links = append(links, api.AndroidAssetLink{
			Relation: []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
			Target: api.AndroidAssetLinkTarget{
				Namespace:              "android_app",
				PackageName:            s.config.AndroidPackageName,
				Sha256CertFingerprints: []string{strings.ToUpper(fingerprint)},
			},
		})
	}
	return links
}
