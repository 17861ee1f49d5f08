package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMisspelledSubcommandFails(t *testing.T) {
	root := newRootCommand()
	root.SetOut(io.Discard)
	root.SetArgs([]string{"events", "export-atendees", "walk"})

	assert.ErrorContains(t, root.Execute(), `unknown command "export-atendees"`)
}
