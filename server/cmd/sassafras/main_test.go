package main

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// runCommand returns the command's standard output and standard error together.
func runCommand(t *testing.T, input []byte, arguments ...string) (string, error) {
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(bytes.NewReader(input))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func mustRunCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, nil, arguments...)
	require.NoError(t, err, output)
	return output
}

func TestMisspelledSubcommandFails(t *testing.T) {
	_, err := runCommand(t, nil, "events", "export-atendees", "walk")

	require.ErrorContains(t, err, `unknown command "export-atendees"`)
}
