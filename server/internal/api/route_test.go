package api

import (
	"bytes"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/routing"
	"sassafras/internal/routing/routingtest"
)

// routeTestMap has two networks that no road connects.
var routeTestMap = routingtest.Map{
	Drawing: "a---------b  c-d",
	Ways:    map[string]string{"ab": "name=Main Street", "cd": ""},
}

func formatRouteTestPoint(name rune) string {
	point := routeTestMap.GetPoints()[name]
	return fmt.Sprintf("%f,%f", point.Lat(), point.Lon())
}

// requestRoute decodes the reply to GET /route into body, and returns its status and headers.
func requestRoute(t *testing.T, router *routing.Service, from, to string, body any) (int, http.Header) {
	t.Helper()
	server, err := NewServer(Options{Directory: datadir.Directory(t.TempDir()), Router: router})
	require.NoError(t, err)
	query := url.Values{"from": {from}, "to": {to}}
	response, err := server.app.Test(httptest.NewRequest(http.MethodGet, "/route?"+query.Encode(), nil))
	require.NoError(t, err)
	defer response.Body.Close()
	require.NoError(t, json.NewDecoder(response.Body).Decode(body))
	return response.StatusCode, response.Header
}

func requireRouteError(t *testing.T, router *routing.Service, from, to string, expectedStatus int, expectedCode contract.ErrorCode) {
	t.Helper()
	var body contract.ErrorBody
	status, _ := requestRoute(t, router, from, to, &body)
	require.Equal(t, expectedStatus, status, "from=%q to=%q", from, to)
	require.Equal(t, expectedCode, body.Code)
}

func TestRouteHasDistanceTimeStepsAndGeometryAndIsNotCached(t *testing.T) {
	var route contract.Route

	status, header := requestRoute(t, routeTestMap.LoadService(t), formatRouteTestPoint('a'), formatRouteTestPoint('b'), &route)

	require.Equal(t, http.StatusOK, status)
	require.Equal(t, "no-store", header.Get("Cache-Control"))
	require.InDelta(t, 1000, route.DistanceMeters, 1)
	require.InDelta(t, 144, route.Seconds, 1)
	require.Equal(t, "Head east on Main Street", route.Steps[0].Text)
	require.NotEmpty(t, route.Geometry)
}

func TestRouteAcceptsSpacesAroundCoordinates(t *testing.T) {
	status, _ := requestRoute(t, routeTestMap.LoadService(t), "40, -75.5", " 40.0,-75.495 ", &contract.Route{})

	require.Equal(t, http.StatusOK, status)
}

func TestRouteRefusesMalformedAndOutOfRangeCoordinates(t *testing.T) {
	router := routeTestMap.LoadService(t)
	for _, text := range []string{"", "40", "40,", "40;-75", "40,-75,0", "north,west", "NaN,0", "0x1p2,0", "1e999,0", "90.1,0", "0,-180.1"} {
		requireRouteError(t, router, text, formatRouteTestPoint('b'), http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
		requireRouteError(t, router, formatRouteTestPoint('a'), text, http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
	}
}

func TestRouteReportsAPointOutsideTheRegion(t *testing.T) {
	router := routeTestMap.LoadService(t)
	for _, text := range []string{"37.77,-122.42", "0,0", "90,180", "-90,-180"} {
		requireRouteError(t, router, text, formatRouteTestPoint('b'), http.StatusUnprocessableEntity, contract.ErrorCodeOutsideRegion)
		requireRouteError(t, router, formatRouteTestPoint('a'), text, http.StatusUnprocessableEntity, contract.ErrorCodeOutsideRegion)
	}
}

func TestRouteReportsThatNoRoadConnectsThePoints(t *testing.T) {
	requireRouteError(t, routeTestMap.LoadService(t), formatRouteTestPoint('a'), formatRouteTestPoint('d'),
		http.StatusUnprocessableEntity, contract.ErrorCodeNoRoute)
}

func TestRouteReportsThatNoMapIsImported(t *testing.T) {
	requireRouteError(t, routing.NewService(), "40,-75", "40,-75", http.StatusServiceUnavailable, contract.ErrorCodeMapNotImported)
}

func TestRouteCoordinatesAreNeverLogged(t *testing.T) {
	var output bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&output, &slog.HandlerOptions{Level: slog.LevelDebug})))

	for _, router := range []*routing.Service{routeTestMap.LoadService(t), routing.NewService()} {
		for _, from := range []string{"40.0001,-75.4987", "45.0001,-75.4987", "99.0001,-75.4987"} {
			requestRoute(t, router, from, "40.0001,-75.4912", new(any))
		}
	}

	require.Contains(t, output.String(), "/route")
	require.NotRegexp(t, `\d\.0001|-75\.49`, output.String())
}
