package api

import (
	"fmt"
	"net/netip"
	"net/url"

	"sassafras/internal/config"
)

// validateSettings refuses the values that Fiber would ignore or panic on.
func validateSettings(settings config.HTTP) error {
	for _, origin := range settings.AllowedOrigins {
		parsed, err := url.Parse(origin)
		if err != nil || parsed.Host == "" || origin != parsed.Scheme+"://"+parsed.Host {
			return fmt.Errorf("ALLOWED_ORIGINS contains %q, expected SCHEME://HOST[:PORT]", origin)
		}
	}
	for _, proxy := range settings.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		_, prefixErr := netip.ParsePrefix(proxy)
		if addressErr != nil && prefixErr != nil {
			return fmt.Errorf("TRUSTED_PROXIES contains %q, expected an IP address or a CIDR range", proxy)
		}
	}
	return nil
}
