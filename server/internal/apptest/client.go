package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/model"
)

// Client is one signed-in device, or an anonymous caller.
type Client struct {
	Server       *Server
	UserID       uuid.UUID
	MemberID     uuid.UUID
	ClinicID     uuid.UUID
	Email        string
	AccessToken  string
	RefreshToken string
}

// Response is a response with its body read.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// NewRequest returns a request to the client's server, with its access token.
func (c *Client) NewRequest(t testing.TB, method, path string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	return request
}

// Send sends body as JSON. A nil body is omitted, and a []byte is sent as it is.
func (c *Client) Send(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	encodedBody, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		encodedBody, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request := c.NewRequest(t, method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	return c.Do(t, request)
}

// Do sends request, and fails the test unless the response matches the OpenAPI file.
func (c *Client) Do(t testing.TB, request *http.Request) *Response {
	t.Helper()
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	validateResponse(t, request, response)
	return response
}

var getRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.GetDocument(api.RootFileName)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	router, err := getRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in the OpenAPI file", request.Method, request.URL.Path)
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(t, err, "%s %s answered %d %.2000s", request.Method, request.URL.Path, response.StatusCode, response.Body)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(t testing.TB, expectedStatus int) *Response {
	t.Helper()
	require.Equal(t, expectedStatus, r.StatusCode, "body: %.2000s", r.Body)
	return r
}

// Decode unmarshals the body into target.
func (r *Response) Decode(t testing.TB, target any) {
	t.Helper()
	require.NoError(t, json.Unmarshal(r.Body, target))
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode, and returns it.
func (r *Response) RequireError(t testing.TB, expectedStatus int, expectedCode model.ErrorCode) api.Error {
	t.Helper()
	var body api.Error
	r.RequireStatus(t, expectedStatus).Decode(t, &body)
	require.Equal(t, string(expectedCode), body.Code, "body: %s", r.Body)
	return body
}
