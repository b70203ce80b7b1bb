// Package api is the contract between the server and the app: the OpenAPI files, the types generated from them,
// and validation against their schemas.
package api

import (
	"embed"
	"fmt"
	"net/url"
	"path"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config codegen/openapi.yaml openapi.yaml

// RootFileName is the file that holds the routes.
const RootFileName = "openapi.yaml"

//go:embed *.yaml
var contractFiles embed.FS

// documents caches *openapi3.T values by file name.
var documents sync.Map

// GetDocument returns the embedded OpenAPI file fileName with its references resolved. The caller must not modify it.
func GetDocument(fileName string) (*openapi3.T, error) {
	if document, ok := documents.Load(fileName); ok {
		return document.(*openapi3.T), nil
	}
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return contractFiles.ReadFile(path.Clean(location.Path))
	}
	document, err := loader.LoadFromFile(fileName)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file %s: %w", fileName, err)
	}
	documents.Store(fileName, document)
	return document, nil
}
