package content

import (
	"net/mail"
	"net/url"
	"strings"

	"sassafras/internal/contract"
)

func readOrganization(root *directory) contract.Organization {
	source, isPresent := root.requireFile("organization.yaml")
	if !isPresent {
		return contract.Organization{}
	}
	values, isParsed := readYAML(source, "name", "mission", "contactEmail", "phone", "websiteUrl")
	if !isParsed {
		return contract.Organization{}
	}
	mission := values.getField("mission")
	mission.require()
	return contract.Organization{
		Name:         values.getField("name").readRequiredLine(),
		Mission:      mission.readText(),
		ContactEmail: readEmailAddress(values.getField("contactEmail")),
		Phone:        toOptional(values.getField("phone").readLine()),
		WebsiteURL:   readWebsiteURL(values.getField("websiteUrl")),
	}
}

func readEmailAddress(f field) *string {
	if f.text == "" {
		return nil
	}
	address, err := mail.ParseAddress(f.readLine())
	if err != nil {
		f.reject("is not an email address")
		return nil
	}
	return &address.Address
}

func readWebsiteURL(f field) *string {
	address := f.readLine()
	if address == "" {
		return nil
	}
	if !strings.Contains(address, ":") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		f.reject("is not a web address such as https://example.org")
		return nil
	}
	return toOptional(parsed.String())
}
