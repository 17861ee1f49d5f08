package events_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

func (f *fixture) exportAttendees() [][]string {
	f.t.Helper()
	var output strings.Builder
	require.NoError(f.t, f.store.ExportAttendees(f.t.Context(), eventID, &output))
	records, err := csv.NewReader(strings.NewReader(output.String())).ReadAll()
	require.NoError(f.t, err)
	return records
}

func TestExportListsConfirmedPartiesFirst(t *testing.T) {
	f := newFixture(t, 3)
	deleted := f.register(1)
	require.NoError(t, f.store.ReleaseUser(f.db, deleted.UserID))
	require.NoError(t, f.db.Exec("DELETE FROM users").Error)
	request := createRequest(2)
	request.Phone, request.Notes = new("610-555-0100"), "Two adults, \"maybe\" a dog"
	_, err := f.store.Register(t.Context(), servicetest.CreateUser(t, f.db, "visitor@example.org"), request)
	require.NoError(t, err)

	assert.Equal(t, [][]string{
		{"name", "email", "phone", "partySize", "notes", "state"},
		{"Visitor", "visitor@example.org", "610-555-0100", "2", request.Notes, "confirmed"},
		{"(deleted account)", "", "", "1", "", "cancelled"},
	}, f.exportAttendees())
}

func TestExportEscapesFormulas(t *testing.T) {
	f := newFixture(t, 3)
	f.register(1)
	expectedByText := map[string]string{
		"=1+1":       "'=1+1",
		"+1 610 555": "'+1 610 555",
		"-2":         "'-2",
		"@SUM(A1)":   "'@SUM(A1)",
		" =1":        " '=1",
		"a;=1":       "a;'=1",
		"a\n=1":      "a\n'=1",
		"a=b, c-d":   "a=b, c-d",
	}
	for text, expected := range expectedByText {
		require.NoError(t, f.db.Exec("UPDATE users SET display_name = ?, email = ?", text, text).Error)
		require.NoError(t, f.db.Exec("UPDATE registrations SET phone = ?, notes = ?", text, text).Error)

		assert.Equal(t, []string{expected, expected, expected, "1", expected, "confirmed"}, f.exportAttendees()[1])
	}
}

func TestExportRefusesUnknownEvent(t *testing.T) {
	f := newFixture(t, 3)

	assert.ErrorIs(t, f.store.ExportAttendees(t.Context(), "unknown", &strings.Builder{}), events.ErrEventNotFound)
}
