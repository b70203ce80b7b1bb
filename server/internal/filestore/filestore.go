// Package filestore keeps files on the file system, encrypted with age, under generated names.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"filippo.io/age"
	"github.com/google/uuid"
)

const (
	completeSuffix = ".age"
	partialSuffix  = ".partial"
)

// Store is one directory of encrypted files. Several instances can share it.
type Store struct {
	directory  string
	recipient  age.Recipient
	identities []age.Identity
}

// New creates directory if it is missing. keys are age X25519 identities: the first encrypts, and each can decrypt.
func New(directory string, keys []string) (*Store, error) {
	if len(keys) == 0 {
		return nil, errors.New("file store needs at least one key")
	}
	store := &Store{directory: directory}
	for index, key := range keys {
		identity, err := age.ParseX25519Identity(key)
		if err != nil {
			// The parse error could quote part of the key.
			return nil, fmt.Errorf("file key at index %d is not an age X25519 identity", index)
		}
		if index == 0 {
			store.recipient = identity.Recipient()
		}
		store.identities = append(store.identities, identity)
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create file directory: %w", err)
	}
	return store, nil
}

// Create stores what write produces, durably, and returns the new file's key. If write or anything else fails, no
// file remains. Plaintext never reaches the disk.
func (store *Store) Create(write func(plaintext io.Writer) error) (uuid.UUID, error) {
	key := uuid.New()
	partialPath, path := store.getPath(key, partialSuffix), store.getPath(key, completeSuffix)
	err := store.writeEncrypted(partialPath, write)
	if err == nil {
		err = os.Rename(partialPath, path)
	}
	if err == nil {
		err = syncDirectory(store.directory)
	}
	if err != nil {
		return uuid.Nil, errors.Join(err, removeIfPresent(partialPath), removeIfPresent(path))
	}
	return key, nil
}

// Open returns the decrypted content of the file key. A read fails if the file was altered.
func (store *Store) Open(key uuid.UUID) (io.ReadCloser, error) {
	file, err := os.Open(store.getPath(key, completeSuffix))
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", key, err)
	}
	plaintext, err := age.Decrypt(file, store.identities...)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt file %s: %w", key, err), file.Close())
	}
	return struct {
		io.Reader
		io.Closer
	}{plaintext, file}, nil
}

// Remove deletes the file key, complete or partial. A missing file is not an error.
func (store *Store) Remove(key uuid.UUID) error {
	return errors.Join(removeIfPresent(store.getPath(key, completeSuffix)), removeIfPresent(store.getPath(key, partialSuffix)))
}

// ListKeys returns the keys of the files last written before deadline, including those that a crash left partial.
func (store *Store) ListKeys(deadline time.Time) ([]uuid.UUID, error) {
	entries, err := os.ReadDir(store.directory)
	if err != nil {
		return nil, fmt.Errorf("list file directory: %w", err)
	}
	var keys []uuid.UUID
	for _, entry := range entries {
		key, err := uuid.Parse(strings.TrimSuffix(entry.Name(), filepath.Ext(entry.Name())))
		if err != nil {
			continue
		}
		if info, err := entry.Info(); err == nil && info.ModTime().Before(deadline) {
			keys = append(keys, key)
		}
	}
	return keys, nil
}

func (store *Store) getPath(key uuid.UUID, suffix string) string {
	return filepath.Join(store.directory, key.String()+suffix)
}

func (store *Store) writeEncrypted(path string, write func(plaintext io.Writer) error) (err error) {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	plaintext, err := age.Encrypt(file, store.recipient)
	if err != nil {
		return err
	}
	if err := write(plaintext); err != nil {
		return err
	}
	if err := plaintext.Close(); err != nil {
		return err
	}
	return file.Sync()
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfPresent(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
