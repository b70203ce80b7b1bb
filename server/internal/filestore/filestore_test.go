package filestore

import (
	"errors"
	"io"
	"os"
	"testing"
	"time"

	"filippo.io/age"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const plaintext = "v 1.25 2.5 3.75\n"

func generateKey(t *testing.T) string {
	t.Helper()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	return identity.String()
}

func openStore(t *testing.T, directory string, keys ...string) *Store {
	t.Helper()
	store, err := New(directory, keys)
	require.NoError(t, err)
	return store
}

func createFile(t *testing.T, store *Store) uuid.UUID {
	t.Helper()
	key, err := store.Create(func(file io.Writer) error {
		_, err := io.WriteString(file, plaintext)
		return err
	})
	require.NoError(t, err)
	return key
}

func readFile(store *Store, key uuid.UUID) (string, error) {
	file, err := store.Open(key)
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(file)
	return string(content), errors.Join(err, file.Close())
}

func TestStoredBytesHoldNoPlaintext(t *testing.T) {
	store := openStore(t, t.TempDir(), generateKey(t))

	stored, err := os.ReadFile(store.getPath(createFile(t, store), completeSuffix))

	require.NoError(t, err)
	assert.NotContains(t, string(stored), plaintext)
}

func TestFileIsReadableAfterKeyRotation(t *testing.T) {
	directory, oldKey := t.TempDir(), generateKey(t)
	key := createFile(t, openStore(t, directory, oldKey))

	actual, err := readFile(openStore(t, directory, generateKey(t), oldKey), key)

	require.NoError(t, err)
	assert.Equal(t, plaintext, actual)
}

func TestAlteredFileFailsToRead(t *testing.T) {
	store := openStore(t, t.TempDir(), generateKey(t))
	key := createFile(t, store)
	stored, err := os.ReadFile(store.getPath(key, completeSuffix))
	require.NoError(t, err)
	stored[len(stored)-1] ^= 1
	require.NoError(t, os.WriteFile(store.getPath(key, completeSuffix), stored, 0o600))

	_, err = readFile(store, key)

	assert.Error(t, err)
}

func TestFailedWriteLeavesNoFile(t *testing.T) {
	directory := t.TempDir()

	_, err := openStore(t, directory, generateKey(t)).Create(func(io.Writer) error { return io.ErrUnexpectedEOF })

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestPartialFileOfACrashIsListedAndRemoved(t *testing.T) {
	store, key := openStore(t, t.TempDir(), generateKey(t)), uuid.New()
	require.NoError(t, os.WriteFile(store.getPath(key, partialSuffix), nil, 0o600))

	keys, err := store.ListKeys(time.Now().Add(time.Minute))

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{key}, keys)
	require.NoError(t, store.Remove(key))
	assert.NoFileExists(t, store.getPath(key, partialSuffix))
}
