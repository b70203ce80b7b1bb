package records_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"trimline/server/internal/recordtest"
)

// orderModel restates the specification's status rules, independently of order-transitions.json.
type orderModel struct {
	status, statusBeforeHold string
	eventCount               int
	hasScheduledDelivery     bool
}

type command struct {
	mutationType string
	isFromLab    bool
}

var (
	activeStatuses = []string{"submitted", "in_fabrication", "ready", "delivery_scheduled"}
	commandTypes   = []string{
		"submitOrder", "withdrawOrder", "advanceOrder", "holdOrder", "resumeOrder", "cancelOrder", "returnOrder",
		"scheduleDelivery", "completeDelivery", "failDelivery", "cancelDelivery", "deliverOrder",
	}
	// practiceMoves maps a status and a mutation type to the next status.
	practiceMoves = map[[2]string]string{
		{"draft", "submitOrder"}:                   "submitted",
		{"submitted", "withdrawOrder"}:             "draft",
		{"ready", "returnOrder"}:                   "in_fabrication",
		{"ready", "scheduleDelivery"}:              "delivery_scheduled",
		{"ready", "deliverOrder"}:                  "delivered",
		{"delivery_scheduled", "completeDelivery"}: "delivered",
		{"delivery_scheduled", "failDelivery"}:     "ready",
		{"delivery_scheduled", "cancelDelivery"}:   "ready",
	}
	labMoves = map[[2]string]string{
		{"submitted", "advanceOrder"}:      "in_fabrication",
		{"in_fabrication", "advanceOrder"}: "ready",
	}
)

// getNextStatus returns "" for a command that must be rejected.
func (m *orderModel) getNextStatus(next command) string {
	isActive := slices.Contains(activeStatuses, m.status)
	switch {
	case next.mutationType == "holdOrder" && isActive:
		return "on_hold"
	case next.mutationType == "resumeOrder" && m.status == "on_hold":
		return m.statusBeforeHold
	case next.isFromLab:
		return labMoves[[2]string{m.status, next.mutationType}]
	case next.mutationType == "cancelOrder" && (isActive || m.status == "on_hold"):
		return "cancelled"
	default:
		return practiceMoves[[2]string{m.status, next.mutationType}]
	}
}

func (m *orderModel) moveTo(status string) {
	if status == "on_hold" {
		m.statusBeforeHold = m.status
	} else {
		m.hasScheduledDelivery = status == "delivery_scheduled"
	}
	m.status = status
	m.eventCount++
}

// drawCommand prefers permitted commands, so that sequences reach the late statuses.
func (m *orderModel) drawCommand(t *rapid.T) command {
	var all, permitted []command
	for _, mutationType := range commandTypes {
		for _, candidate := range []command{{mutationType, false}, {mutationType, true}} {
			all = append(all, candidate)
			if nextStatus := m.getNextStatus(candidate); nextStatus != "" && nextStatus != "cancelled" {
				permitted = append(permitted, candidate)
			}
		}
	}
	if len(permitted) > 0 && rapid.Bool().Draw(t, "isPermitted") {
		return rapid.SampledFrom(permitted).Draw(t, "command")
	}
	return rapid.SampledFrom(all).Draw(t, "command")
}

func newCommandInput(mutationType string, scheduledDeliveryID uuid.UUID) object {
	return map[string]object{
		"holdOrder":        {"reason": "Waiting"},
		"returnOrder":      {"note": "Tight", "dueDate": "2027-04-01"},
		"scheduleDelivery": recordtest.NewDeliveryInput(time.Now().Add(day)).With(object{"deliveryId": uuid.New()}),
		"deliverOrder":     {"deliveryId": uuid.New(), "recipient": "Maria"},
		"completeDelivery": {"deliveryId": scheduledDeliveryID},
		"failDelivery":     {"deliveryId": scheduledDeliveryID, "failReason": "Not home"},
		"cancelDelivery":   {"deliveryId": scheduledDeliveryID},
	}[mutationType]
}

func listOrderRecords(t *testing.T, device *recordtest.Device, recordType string, orderID uuid.UUID) []object {
	return slices.DeleteFunc(device.ListRecords(t, recordType), func(record object) bool { return record["orderId"] != orderID.String() })
}

func TestRandomCommandSequencesFollowTheStatusRules(t *testing.T) {
	f := createFixture(t)
	rapid.Check(t, func(property *rapid.T) {
		orderID, deliveryID := f.CreateDraft(t, nil), uuid.New()
		expected := orderModel{status: "draft"}

		for range rapid.IntRange(8, 24).Draw(property, "commandCount") {
			next := expected.drawCommand(property)
			mutation := f.Practice.NewMutation(t, next.mutationType, orderID, newCommandInput(next.mutationType, deliveryID))
			sender := map[bool]*recordtest.Device{false: f.Practice, true: f.Lab}[next.isFromLab]

			statusCode, _ := sender.Push(t, mutation)

			nextStatus := expected.getNextStatus(next)
			require.Equal(property, nextStatus != "", statusCode == http.StatusOK, "%+v in %s: %d", next, expected.status, statusCode)
			require.Less(property, statusCode, http.StatusInternalServerError)
			if nextStatus != "" {
				expected.moveTo(nextStatus)
			}
			if nextStatus != "" && next.mutationType == "scheduleDelivery" {
				deliveryID = mutation.Payload["deliveryId"].(uuid.UUID)
			}
			require.Equal(property, expected.status, f.Practice.GetRecord(t, orderID)["status"])
		}

		require.Len(property, listOrderRecords(t, f.Practice, "orderEvent", orderID), expected.eventCount)
		require.Equal(property, expected.hasScheduledDelivery, f.Practice.GetRecord(t, deliveryID)["state"] == "scheduled")
		labEvents := listOrderRecords(t, f.Lab, "orderEvent", orderID)
		if expected.status == "draft" {
			require.Nil(property, f.Lab.GetRecord(t, orderID))
			require.Empty(property, labEvents)
		} else {
			require.Equal(property, expected.status, f.Lab.GetRecord(t, orderID)["status"])
			require.Len(property, labEvents, expected.eventCount)
		}
	})
}
