package systemtest

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/servicetest"
)

const (
	waitTimeout  = 2 * time.Minute
	waitInterval = 50 * time.Millisecond
)

// installation is a binary with the settings and services that its replicas share.
type installation struct {
	t             testing.TB
	binaryPath    string
	dataDirectory string
	database      config.Database
	redis         config.Redis
	smtp          *servicetest.SMTPServer
	weatherURL    string
}

// replica is one `sassafras serve` process.
type replica struct {
	servicetest.Client
	*process
	address string
}

// process is a child process that is killed, at the latest, when the test ends.
type process struct {
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

func createInstallation(t testing.TB, database config.Database, redis config.Redis) *installation {
	binaryPath := filepath.Join(t.TempDir(), "sassafras")
	runCommand(t, exec.Command("go", "build", "-o", binaryPath, "sassafras/cmd/sassafras"))
	// The weather job must not reach the real provider.
	weather := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(weather.Close)
	return &installation{
		t: t, binaryPath: binaryPath, dataDirectory: t.TempDir(), database: database, redis: redis,
		smtp: servicetest.StartSMTPServer(t), weatherURL: weather.URL,
	}
}

func (i *installation) createCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(i.binaryPath, arguments...)
	command.Env = []string{
		"DATABASE_URL=" + i.database.URL,
		"REDIS_URL=" + i.redis.URL,
		"REDIS_NAMESPACE=" + i.redis.Namespace,
		"DATA_DIRECTORY=" + i.dataDirectory,
		"JWT_SECRET=" + servicetest.JWTSecret,
		"SMTP_URL=" + i.smtp.Settings.SMTPURL,
		"MAIL_FROM=" + i.smtp.Settings.From,
		"NWS_BASE_URL=" + i.weatherURL,
		"REQUESTS_PER_MINUTE=1000000",
	}
	return command
}

func (i *installation) startReplica(address string) *replica {
	command := i.createCommand("serve")
	command.Env = append(command.Env, "LISTEN_ADDRESS="+address)
	r := &replica{Client: servicetest.Client{BaseURL: "http://" + address}, process: startProcess(i.t, command), address: address}
	r.waitUntilReady(i.t, func() bool {
		_, err := r.Send(http.MethodGet, "/health", nil)
		return err == nil
	})
	return r
}

// createTokens signs in count users, whose addresses formatEmail gives.
func createTokens(t testing.TB, db *gorm.DB, count int) []string {
	service, err := auth.NewService(auth.Options{DB: db, Settings: config.Auth{JWTSecret: servicetest.JWTSecret}, Now: time.Now})
	require.NoError(t, err)
	tokens := make([]string, count)
	for index := range tokens {
		tokens[index] = servicetest.CreateSessionToken(t, service, formatEmail(index))
	}
	return tokens
}

func formatEmail(userIndex int) string {
	return "visitor" + strconv.Itoa(userIndex) + "@example.org"
}

// runCommand returns the standard output of command, which must succeed.
func runCommand(t testing.TB, command *exec.Cmd) string {
	t.Helper()
	var output, errorOutput bytes.Buffer
	command.Stdout, command.Stderr = &output, &errorOutput
	require.NoError(t, command.Run(), "%s\n%s%s", command, &output, &errorOutput)
	return output.String()
}

func startProcess(t testing.TB, command *exec.Cmd) *process {
	log, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer log.Close()
	command.Stdout, command.Stderr = log, log
	require.NoError(t, command.Start())
	p := &process{command: command, logPath: log.Name(), exited: make(chan struct{})}
	go func() {
		// Tests that need the result read command.ProcessState.
		_ = command.Wait()
		close(p.exited)
	}()
	t.Cleanup(func() { p.stop(t, os.Kill) })
	return p
}

func (p *process) waitUntilReady(t testing.TB, isReady func() bool) {
	t.Helper()
	require.Eventually(t, func() bool { return p.hasExited() || isReady() }, waitTimeout, waitInterval)
	require.False(t, p.hasExited(), "%s exited:\n%s", p.command, p.readLog(t))
}

// stop sends signal, unless the process has exited, and waits for its exit.
func (p *process) stop(t testing.TB, signal os.Signal) {
	if err := p.command.Process.Signal(signal); err != nil {
		require.ErrorIs(t, err, os.ErrProcessDone)
	}
	require.Eventually(t, p.hasExited, waitTimeout, waitInterval)
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (p *process) readLog(t testing.TB) string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}
