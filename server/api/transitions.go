package api

import _ "embed"

// OrderTransitions is the JSON table of the order status changes that each role may make.
//
//go:embed order-transitions.json
var OrderTransitions []byte
