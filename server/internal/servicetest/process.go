// Package servicetest starts private PostgreSQL and Redis servers, on Unix sockets, that a test may stop.
package servicetest

import (
	"os"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
)

// Process is a child process that is stopped when its test ends.
type Process struct {
	// Output collects the standard output and the standard error.
	Output *apptest.LogBuffer

	command *exec.Cmd
	exited  chan struct{}
}

// StartProcess starts command. cleanupSignal stops it when the test ends.
func StartProcess(t testing.TB, command *exec.Cmd, cleanupSignal os.Signal) *Process {
	t.Helper()
	process := &Process{Output: &apptest.LogBuffer{}, command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = process.Output, process.Output
	require.NoError(t, command.Start())
	go func() {
		defer close(process.exited)
		_ = command.Wait() // Stop reports the exit code.
	}()
	t.Cleanup(func() {
		process.Stop(cleanupSignal)
		if t.Failed() {
			t.Logf("output of %s:\n%s", command.Path, process.Output)
		}
	})
	return process
}

// Stop sends signal unless the process has exited, and returns its exit code.
func (p *Process) Stop(signal os.Signal) int {
	_ = p.command.Process.Signal(signal)
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

// WaitForOutput waits until the output matches pattern, and returns the submatches.
func (p *Process) WaitForOutput(t testing.TB, pattern string) []string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(t, func() bool { return expression.MatchString(p.Output.String()) },
		apptest.WaitTimeout, apptest.PollInterval, "expected %s to print %s", p.command.Path, pattern)
	return expression.FindStringSubmatch(p.Output.String())
}

// RunCommand runs command to its end, and fails the test unless it succeeds.
func RunCommand(t testing.TB, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(output)
}

// createSocketDirectory returns a directory with a shorter path than t.TempDir, since a socket's path is limited.
func createSocketDirectory(t testing.TB) string {
	t.Helper()
	directory, err := os.MkdirTemp("", "trimline")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	return directory
}
