package changefeed

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

const (
	maxPageRowCount = 2000
	// A page ends after the row that crosses this size.
	maxPageByteCount = 8 << 20
)

// Page is one response of GET /sync.
type Page struct {
	// Body is a PullResponse, assembled from the stored payloads without decoding them.
	Body        []byte
	ChangeCount int
	// The page holds the changes with AfterSequence < sequence <= LastSequence.
	AfterSequence, LastSequence int64
}

// ReadPage returns the changes of clinicID after the cursor since. An empty since starts from zero. So does one that
// is malformed, belongs to another clinic or epoch, or is ahead of the feed, and the page then has isReset.
func (feed *Feed) ReadPage(ctx context.Context, clinicID uuid.UUID, since string) (Page, error) {
	position, isValid := parseCursor(since)
	if isValid && position.ClinicID == clinicID {
		// Rows prove the cursor valid, so the usual pull is one query.
		page, err := feed.readPageAfter(ctx, position, false)
		if err != nil || page.ChangeCount > 0 {
			return page, err
		}
		head, err := feed.readHead(ctx, clinicID)
		if err != nil || (position.Epoch == head.Epoch && position.Sequence <= head.Sequence) {
			return page, err
		}
	}
	head, err := feed.readHead(ctx, clinicID)
	if err != nil {
		return Page{}, err
	}
	return feed.readPageAfter(ctx, cursor{ClinicID: clinicID, Epoch: head.Epoch}, since != "")
}

// readPageAfter returns an empty page if position has another epoch.
func (feed *Feed) readPageAfter(ctx context.Context, position cursor, isReset bool) (page Page, err error) {
	page = Page{Body: []byte(`{"changes":[`), AfterSequence: position.Sequence, LastSequence: position.Sequence}
	if err := feed.appendChanges(ctx, &page, position); err != nil {
		return Page{}, fmt.Errorf("read feed of clinic %s after sequence %d: %w", position.ClinicID, position.Sequence, err)
	}
	position.Sequence = page.LastSequence
	position.RemainingCount -= int64(page.ChangeCount)
	if isFull := page.ChangeCount == maxPageRowCount || len(page.Body) >= maxPageByteCount; !isFull {
		position.RemainingCount = 0
	} else if position.RemainingCount <= 0 {
		if position.RemainingCount, err = feed.countEntriesAfter(ctx, position); err != nil {
			return Page{}, err
		}
	}
	page.Body = fmt.Appendf(page.Body, `],"cursor":%q,"hasMore":%t,"remainingCount":%d,"isReset":%t}`,
		encodeCursor(position), position.RemainingCount > 0, position.RemainingCount, isReset)
	return page, nil
}

// ReadRecord returns a record as the feed of clinicID holds it, or nil if it is absent or a tombstone.
func (feed *Feed) ReadRecord(
	ctx context.Context, clinicID uuid.UUID, recordType RecordType, recordID uuid.UUID,
) (json.RawMessage, error) {
	var payload []byte
	err := feed.db.WithContext(ctx).Raw(
		"SELECT payload FROM feed_entries WHERE clinic_id = ? AND record_type = ? AND record_id = ? AND payload <> 'null'",
		clinicID, recordType, recordID,
	).Row().Scan(&payload)
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return nil, fmt.Errorf("read %s %s: %w", recordType, recordID, err)
	}
	return payload, nil
}

func (feed *Feed) readHead(ctx context.Context, clinicID uuid.UUID) (cursor, error) {
	head := cursor{ClinicID: clinicID}
	err := feed.db.WithContext(ctx).Raw(
		"SELECT epoch, coalesce((SELECT last_sequence FROM feed_counters WHERE clinic_id = ?), 0) FROM sync_epoch",
		clinicID,
	).Row().Scan(&head.Epoch, &head.Sequence)
	if err != nil {
		return cursor{}, fmt.Errorf("read feed counter of clinic %s: %w", clinicID, err)
	}
	return head, nil
}

func (feed *Feed) appendChanges(ctx context.Context, page *Page, position cursor) (err error) {
	// With the limit in a subquery the planner reads the index in order. With a plain limit, and no statistics yet for
	// a freshly imported clinic, it sorts the whole remaining feed for every page.
	rows, err := feed.db.WithContext(ctx).Raw(`
		SELECT sequence, concat('{"type":"', record_type, '","id":"', record_id, '","record":', payload, '}')
		FROM feed_entries WHERE clinic_id = ? AND sequence > ? AND (SELECT epoch FROM sync_epoch) = ?
		ORDER BY sequence LIMIT (SELECT ?::integer)`,
		position.ClinicID, position.Sequence, position.Epoch, maxPageRowCount,
	).Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for len(page.Body) < maxPageByteCount && rows.Next() {
		var change string
		if err := rows.Scan(&page.LastSequence, &change); err != nil {
			return err
		}
		if page.ChangeCount > 0 {
			page.Body = append(page.Body, ',')
		}
		page.Body = append(page.Body, change...)
		page.ChangeCount++
	}
	return rows.Err()
}

func (feed *Feed) countEntriesAfter(ctx context.Context, position cursor) (int64, error) {
	var entryCount int64
	err := feed.db.WithContext(ctx).Table("feed_entries").
		Where("clinic_id = ? AND sequence > ?", position.ClinicID, position.Sequence).Count(&entryCount).Error
	if err != nil {
		return 0, fmt.Errorf("count feed entries of clinic %s: %w", position.ClinicID, err)
	}
	return entryCount, nil
}
