// Package fault runs the release binary while its process, database, Redis, SMTP server or file volume fails.
package fault

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"trimline/server/dev/local"
	"trimline/server/internal/apptest"
	"trimline/server/internal/recordtest"
	"trimline/server/internal/servicetest"
	"trimline/server/internal/smtptest"
)

var binaryPath string

func TestMain(m *testing.M) {
	exitCode, err := buildAndRunTests(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}
	os.Exit(exitCode)
}

func buildAndRunTests(m *testing.M) (exitCode int, err error) {
	directory, err := os.MkdirTemp("", "trimline")
	if err != nil {
		return 1, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	binaryPath = filepath.Join(directory, "trimline")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "trimline/server/cmd/trimline").CombinedOutput(); err != nil {
		return 1, fmt.Errorf("build the server: %w: %s", err, output)
	}
	return m.Run(), nil
}

// deployment is the release binary with its own PostgreSQL, Redis, SMTP server and file directory.
type deployment struct {
	*recordtest.Fixture
	postgres      *servicetest.Postgres
	redis         *servicetest.Redis
	smtp          *smtptest.Server
	api           *servicetest.Process
	fileDirectory string
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{
		postgres:      servicetest.StartPostgres(t),
		redis:         servicetest.StartRedis(t),
		smtp:          smtptest.StartServer(t),
		fileDirectory: t.TempDir(),
	}
	var url string
	d.api, url = startInstance(t, d.newCommand(binaryPath, "serve"))
	d.Fixture = recordtest.NewFixture(t, &apptest.Server{URL: url})
	return d
}

// newCommand returns a command that has the deployment's settings, and runs outside the checkout.
func (d *deployment) newCommand(name string, arguments ...string) *exec.Cmd {
	smtpSettings := d.smtp.GetSettings()
	command := exec.Command(name, arguments...)
	command.Dir = filepath.Dir(binaryPath)
	command.Env = []string{
		"DATABASE_URL=" + d.postgres.URL,
		"REDIS_URL=" + d.redis.URL,
		"API_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"TOKEN_SECRET=" + local.TokenSecret,
		"FILE_KEYS=" + local.FileKey,
		"FILE_DIRECTORY=" + d.fileDirectory,
		"PASSWORD_HASH_COST=10",
		"SMTP_HOST=" + smtpSettings.Host,
		"SMTP_PORT=" + strconv.Itoa(smtpSettings.Port),
		"SMTP_SECURITY=" + smtpSettings.Security,
		"SMTP_FROM=" + smtpSettings.From,
	}
	return command
}

func startInstance(t *testing.T, command *exec.Cmd) (process *servicetest.Process, url string) {
	t.Helper()
	process = servicetest.StartProcess(t, command, os.Kill)
	return process, "http://" + process.WaitForOutput(t, `"api":"([^"]+)"`)[1]
}

// restartAPI kills the API if it runs, starts command, and points the fixture's devices at it.
func (d *deployment) restartAPI(t *testing.T, command *exec.Cmd) {
	t.Helper()
	d.api.Stop(os.Kill)
	d.api, d.Server.URL = startInstance(t, command)
}

// startSecondInstance returns another device of the user of device, connected to a new instance.
func (d *deployment) startSecondInstance(t *testing.T, device *recordtest.Device) *recordtest.Device {
	t.Helper()
	_, url := startInstance(t, d.newCommand(binaryPath, "serve"))
	client := *device.Client
	client.Server = &apptest.Server{URL: url}
	return recordtest.NewDevice(&client)
}

// connect returns a connection to the deployment's database.
func (d *deployment) connect(t *testing.T) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.postgres.URL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// waitForCondition waits until the boolean SQL expression is true.
func (d *deployment) waitForCondition(t *testing.T, expression string) {
	t.Helper()
	connection := d.connect(t)
	require.Eventually(t, func() bool {
		var isTrue bool
		return connection.QueryRow(t.Context(), "SELECT "+expression).Scan(&isTrue) == nil && isTrue
	}, apptest.WaitTimeout, apptest.PollInterval, expression)
}

// sendInBackground returns a channel for the status code of request, which is 0 if the connection fails.
func sendInBackground(request *http.Request) <-chan int {
	statusCode := make(chan int, 1)
	go func() {
		defer close(statusCode)
		if response, err := http.DefaultClient.Do(request); err == nil {
			statusCode <- response.StatusCode
			_ = response.Body.Close()
		}
	}()
	return statusCode
}

// startBlockedPush pushes mutations and returns once their transaction waits to write its audit events.
func (d *deployment) startBlockedPush(t *testing.T, mutations ...recordtest.Mutation) (statusCode <-chan int, unblock func()) {
	t.Helper()
	connection := d.connect(t)
	_, err := connection.Exec(t.Context(), "BEGIN; LOCK TABLE audit_events")
	require.NoError(t, err)
	body, err := json.Marshal(recordtest.Object{"mutations": mutations})
	require.NoError(t, err)
	statusCode = sendInBackground(d.Practice.NewRequest(t, http.MethodPost, "/sync", bytes.NewReader(body)))
	d.waitForCondition(t, "EXISTS (SELECT FROM pg_locks WHERE NOT granted)")
	return statusCode, func() { require.NoError(t, connection.Close(t.Context())) }
}
