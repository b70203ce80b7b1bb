package servicetest

import (
	"io"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
)

// Redis is a server that keeps nothing on disk, so a restart empties it.
type Redis struct {
	URL string

	socketPath string
	process    *Process
}

// StartRedis starts redis-server from PATH.
func StartRedis(t testing.TB) *Redis {
	t.Helper()
	socketPath := filepath.Join(createSocketDirectory(t), "redis.sock")
	server := &Redis{URL: "unix://" + socketPath, socketPath: socketPath}
	server.Start(t)
	return server
}

// Start starts the server again after Kill.
func (r *Redis) Start(t testing.TB) {
	t.Helper()
	r.process = StartProcess(t, exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", ""), os.Kill)
	r.process.WaitForOutput(t, "(?i)ready to accept connections")
}

// Kill ends the server at once.
func (r *Redis) Kill() {
	r.process.Stop(os.Kill)
}

// MonitorCommands returns a buffer that receives every later command, with its arguments.
func (r *Redis) MonitorCommands(t testing.TB) *apptest.LogBuffer {
	t.Helper()
	connection, err := net.Dial("unix", r.socketPath)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	_, err = io.WriteString(connection, "MONITOR\r\n")
	require.NoError(t, err)
	commands := &apptest.LogBuffer{}
	go func() { _, _ = io.Copy(commands, connection) }()
	return commands
}
