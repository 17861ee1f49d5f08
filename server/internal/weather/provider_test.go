package weather

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

const (
	pointURI       = "/points/40.1235,-75.5"
	dailyURI       = "/gridpoints/PHI/40,80/forecast"
	hourlyURI      = "/gridpoints/PHI/40,80/forecast/hourly"
	stationsURI    = "/gridpoints/PHI/40,80/stations?limit=3"
	observationURI = "/stations/KAAA/observations/latest"
	alertsURI      = "/alerts/active?point=40.1235,-75.5"
)

var (
	testPreserve = contract.Preserve{ID: "heron-run", Lat: 40.1234567, Lng: -75.5}
	testTime     = time.Date(2027, time.May, 1, 9, 30, 0, 0, time.FixedZone("EDT", -4*60*60))
)

// testProvider is a programmable api.weather.gov with a clock that the test advances.
type testProvider struct {
	url     string
	elapsed atomic.Int64

	mutex    sync.Mutex
	handlers map[string]http.HandlerFunc
	requests map[string][]*http.Request
}

// startProvider serves a complete, healthy set of responses for testPreserve.
func startProvider(t *testing.T) *testProvider {
	provider := &testProvider{handlers: map[string]http.HandlerFunc{}, requests: map[string][]*http.Request{}}
	server := httptest.NewServer(provider)
	t.Cleanup(server.Close)
	provider.url = server.URL

	provider.setBody(pointURI, `{"properties":{"gridId":"PHI","gridX":40,"gridY":80}}`)
	provider.setBody(dailyURI, formatForecast(
		formatPeriod("01T06", 12, "21", "Sunny"), formatPeriod("01T18", 12, "9", "Clear"),
		formatPeriod("02T06", 12, "17", "Showers"), formatPeriod("02T18", 12, "8", "Cloudy"),
		formatPeriod("03T06", 12, "24", "Hazy"), formatPeriod("03T18", 12, "12", "Clear"),
		formatPeriod("04T06", 12, "25", "Sunny"), formatPeriod("04T18", 12, "13", "Clear"),
	))
	provider.setBody(hourlyURI, formatForecast(
		formatPeriod("01T08", 1, "13", "Fog"), formatPeriod("01T09", 1, "14", "Mostly Sunny"),
	))
	provider.setBody(stationsURI, formatCollection(`"stationIdentifier":"KAAA"`, `"stationIdentifier":"KBBB"`))
	provider.setBody(observationURI, formatObservation("09:15", "15.5", "Fair"))
	provider.setBody(alertsURI, formatCollection())
	return provider
}

func (p *testProvider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	p.requests[request.RequestURI] = append(p.requests[request.RequestURI], request)
	handler := p.handlers[request.RequestURI]
	p.mutex.Unlock()
	if handler == nil {
		handler = http.NotFound
	}
	handler(writer, request)
}

func (p *testProvider) setHandler(uri string, handler http.HandlerFunc) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.handlers[uri] = handler
}

func (p *testProvider) getHandler(uri string) http.HandlerFunc {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.handlers[uri]
}

func (p *testProvider) setBody(uri, body string) {
	p.setHandler(uri, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })
}

func (p *testProvider) setStatus(uri string, status int) {
	p.setHandler(uri, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })
}

func (p *testProvider) getRequests(uri string) []*http.Request {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.requests[uri]
}

func (p *testProvider) getTime() time.Time {
	return testTime.Add(time.Duration(p.elapsed.Load()))
}

func (p *testProvider) advanceTime(duration time.Duration) {
	p.elapsed.Add(int64(duration))
}

// newReplica returns a Service that uses the provider's clock and retries without delay.
func (p *testProvider) newReplica(t *testing.T, dataDirectory string) *Service {
	service, err := NewService(Options{BaseURL: p.url, Contact: "host@example.org", Directory: datadir.Directory(dataDirectory)})
	require.NoError(t, err)
	service.now, service.client.now = p.getTime, p.getTime
	service.client.http.RetryWaitMin, service.client.http.RetryWaitMax = 0, 0
	service.SetPreserves([]contract.Preserve{testPreserve})
	return service
}

func (p *testProvider) newService(t *testing.T) *Service {
	return p.newReplica(t, t.TempDir())
}

func requireSnapshot(t *testing.T, service *Service) contract.WeatherSnapshot {
	t.Helper()
	snapshot, err := service.GetSnapshot(t.Context(), testPreserve.ID)
	require.NoError(t, err)
	return snapshot
}

func requireUnavailable(t *testing.T, service *Service) error {
	t.Helper()
	_, err := service.GetSnapshot(t.Context(), testPreserve.ID)
	require.ErrorIs(t, err, ErrUnavailable)
	return err
}

// formatPeriod takes dayAndHour in May 2027, such as "01T06", and a JSON value for temperatureC.
func formatPeriod(dayAndHour string, hourCount int, temperatureC, condition string) string {
	start, err := time.Parse(time.RFC3339, "2027-05-"+dayAndHour+":00:00-04:00")
	if err != nil {
		panic(err)
	}
	end := start.Add(time.Duration(hourCount) * time.Hour)
	return fmt.Sprintf(`{"startTime":%q,"endTime":%q,"isDaytime":%t,"shortForecast":%q,
		"temperature":{"unitCode":"wmoUnit:degC","value":%s},
		"probabilityOfPrecipitation":{"unitCode":"wmoUnit:percent","value":%d},
		"windSpeed":{"unitCode":"wmoUnit:km_h-1","minValue":8,"maxValue":16}}`,
		start.Format(time.RFC3339), end.Format(time.RFC3339), start.Hour() >= 6 && start.Hour() < 18,
		condition, temperatureC, 10*start.Hour()%100)
}

func formatForecast(periods ...string) string {
	return `{"properties":{"updateTime":"2027-05-01T07:00:00+00:00","periods":[` + strings.Join(periods, ",") + `]}}`
}

func formatObservation(clockTime, temperatureC, condition string) string {
	return fmt.Sprintf(`{"properties":{"timestamp":"2027-05-01T%s:00-04:00","textDescription":%q,
		"temperature":{"unitCode":"wmoUnit:degC","value":%s},
		"windSpeed":{"unitCode":"wmoUnit:km_h-1","value":0}}}`, clockTime, condition, temperatureC)
}

func formatAlert(event, fields string) string {
	return fmt.Sprintf(`"id":%[1]q,"event":%[1]q,"status":"Actual","messageType":"Alert","severity":"Minor",
		"ends":null,"expires":"2027-05-01T10:00:00-04:00"`, event) + fields
}

func formatCollection(propertiesList ...string) string {
	features := make([]string, len(propertiesList))
	for index, properties := range propertiesList {
		features[index] = `{"properties":{` + properties + `}}`
	}
	return `{"features":[` + strings.Join(features, ",") + `]}`
}
